/** The address bar holds the latest link by itself. */
export function watchLinks(): () => void {
  return () => undefined;
}

export async function getOpeningLink(): Promise<string> {
  return window.location.href;
}

export function forgetOpeningLink(): void {
  window.history.replaceState(null, '', '/');
}
