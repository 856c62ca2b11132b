import { useSessionStore } from '../stores/session';
import { fakeSocket } from '../testing/fake-socket';
import { setOffline } from '../testing/http';
import { holdSocketOpen } from './socket';

let release: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ token: 'token' });
  release = holdSocketOpen();
  fakeSocket.active = false;
  fakeSocket.connect.mockClear();
});

afterEach(() => {
  release();
  jest.useRealTimers();
});

it('waits twice as long after each refusal, and stays signed in', async () => {
  for (const [attempt, delay] of [
    1000, 2000, 4000, 8000, 16_000, 30_000,
  ].entries()) {
    await fakeSocket.receive('connect_error', new Error('unavailable'));
    jest.advanceTimersByTime(delay - 1);
    expect(fakeSocket.connect).toHaveBeenCalledTimes(attempt);
    jest.advanceTimersByTime(1);
    expect(fakeSocket.connect).toHaveBeenCalledTimes(attempt + 1);
  }
  expect(useSessionStore.getState().token).toBe('token');
});

it('signs out when the token is refused', async () => {
  await fakeSocket.receive('connect_error', new Error('unauthorized'));
  expect(useSessionStore.getState().token).toBeNull();
});

it('reconnects at once when the phone is back online', () => {
  setOffline(true);
  setOffline(false);
  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

it('stops retrying once released', async () => {
  await fakeSocket.receive('disconnect');
  release();
  jest.advanceTimersByTime(60_000);
  expect(fakeSocket.connect).not.toHaveBeenCalled();
});
