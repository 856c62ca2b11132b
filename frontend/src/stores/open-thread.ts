import { create } from 'zustand';

/** The conversation on screen, whose messages need no notification. */
export const useOpenThreadStore = create<{ conversationId: string | null }>(
  () => ({ conversationId: null }),
);
