import { create } from 'zustand';
import { eraseToken, readToken, writeToken } from '../device/token';

export const useSessionStore = create<{ token: string | null }>(() => ({
  token: null,
}));

const clearers = new Set<() => unknown>();

/** Whatever holds something personal registers here, when its module loads. */
export function onSignOut(clear: () => unknown): void {
  clearers.add(clear);
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ token: await readToken() });
}

export async function beginSession(token: string): Promise<void> {
  await writeToken(token);
  useSessionStore.setState({ token });
}

export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null });
  await Promise.allSettled(
    [eraseToken, ...clearers].map(async (clear) => clear()),
  );
}
