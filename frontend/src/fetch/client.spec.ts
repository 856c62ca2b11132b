import NetInfo from '@react-native-community/netinfo';
import { onSignOut, useSessionStore } from '../stores/session';
import { http } from '../testing/http';
import { signOut } from './auth';
import { api, type ApiProblem, toApiProblem, toServerUrl } from './client';
import { queryClient } from './query-client';

function getProblem(): Promise<ApiProblem | undefined> {
  return api.get('profile').then(() => undefined, toApiProblem);
}

function getToken(): string | null {
  return useSessionStore.getState().token;
}

beforeEach(() => {
  useSessionStore.setState({ token: 'first' });
  jest.mocked(NetInfo.refresh).mockClear();
});

it('sends the token, and waits 15 seconds at most', async () => {
  http.onGet('profile').reply(200);
  await api.get('profile');
  expect(http.history.get[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer first' },
  });
});

it('signs out on a 401, and clears what is personal even if one store fails', async () => {
  const clear = jest.fn();
  onSignOut(jest.fn().mockRejectedValueOnce(new Error('Disk full')));
  onSignOut(clear);
  queryClient.setQueryData(['personal'], 'secret');
  http.onGet('profile').reply(401);
  await getProblem();
  expect(getToken()).toBeNull();
  expect(clear).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryData(['personal'])).toBeUndefined();
});

it("ignores a late 401 for an earlier session's token", async () => {
  http.onGet('profile').reply(() => {
    useSessionStore.setState({ token: 'second' });
    return [401];
  });
  await getProblem();
  expect(getToken()).toBe('second');
});

it.each([
  ['networkError', 'offline'],
  ['timeout', 'timeout'],
] as const)(
  'stays signed in after a %s, and checks the connection',
  async (fault, code) => {
    http.onGet('profile')[fault]();
    expect(await getProblem()).toEqual({ code, message: expect.any(String) });
    expect(getToken()).toBe('first');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  },
);

it("passes on the server's own explanation", async () => {
  const body = {
    code: 'invalid_input',
    message: 'Check the rent.',
    fields: { rent: 'Too low.' },
  };
  http.onGet('profile').reply(400, body);
  expect(await getProblem()).toEqual({ ...body, status: 400 });
});

it("never shows a proxy's error page", async () => {
  http.onGet('profile').reply(502, '<html>Bad Gateway</html>');
  expect(await getProblem()).toEqual({
    status: 502,
    code: 'unknown',
    message: 'Something went wrong. Try again.',
  });
});

it('signs out even when the server cannot be told', async () => {
  http.onDelete('auth/token').networkError();
  await signOut();
  expect(getToken()).toBeNull();
});

it("completes the server's paths and leaves local files alone", () => {
  expect(toServerUrl('/api/images/a')).toBe(
    'http://localhost:3000/api/images/a',
  );
  expect(toServerUrl('file:///a.jpg')).toBe('file:///a.jpg');
});
