import { create } from 'zustand';

/** Offline means no network, or no answer from our server. */
export const useConnectionStore = create(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}
