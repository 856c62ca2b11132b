export const API_PREFIX = 'api';

const API_PATH = new RegExp(`^/${API_PREFIX}([/?]|$)`);

export function isApiPath(url: string): boolean {
  return API_PATH.test(url);
}
