export async function getOpeningLink(): Promise<string> {
  return window.location.href;
}

export function forgetOpeningLink(): void {
  window.history.replaceState(null, '', '/');
}
