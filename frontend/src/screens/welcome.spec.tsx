import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '../stores/session';
import { http } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { WelcomeScreen } from './welcome';

async function askForCode(email: string): Promise<void> {
  http.onPost('auth/code').reply(204);
  await renderWithApp(WelcomeScreen);
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code: string): Promise<void> {
  await fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    code,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('explains a bad address without asking the server', async () => {
  await askForCode('sam@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(http.history.post).toHaveLength(0);
});

it('signs in with the address and code as they were pasted', async () => {
  http
    .onPost('auth/token', { email: 'sam@example.com', code: '123456' })
    .reply(200, { token: 'new-token' });
  await askForCode(' Sam@Example.com ');
  await enterCode('123 456');
  await waitFor(() =>
    expect(useSessionStore.getState().token).toBe('new-token'),
  );
});

it('shows why a code was refused, and keeps it to correct', async () => {
  http
    .onPost('auth/token')
    .reply(400, { code: 'wrong_code', message: 'That code is wrong.' });
  await askForCode('sam@example.com');
  await enterCode('123456');
  expect(await screen.findByText('That code is wrong.')).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});
