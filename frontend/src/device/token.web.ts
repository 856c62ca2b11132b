const TOKEN_KEY = 'flatshare.token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
