import { testReceiptSchema } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { billing } from '../device/billing';
import { watchPurchases } from '../fetch/purchases';
import { buildProfile } from '../testing/account-builders';
import { http } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { UpgradeScreen } from './upgrade';

const PREMIUM = buildProfile({
  plan: 'premium',
  premiumUntil: '2099-02-04T12:00:00.000Z',
});

async function open({ isAvailable = true } = {}): Promise<void> {
  http.onGet('purchases/availability').reply(200, { isAvailable });
  await renderWithApp(UpgradeScreen);
}

async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => AsyncStorage.clear());

it('sends one valid receipt for the chosen plan', async () => {
  const stopWatching = watchPurchases();
  http.onPost('purchases').reply(200, PREMIUM);
  await open();
  await fireEvent.press(await screen.findByRole('radio', { name: /One week/ }));
  await press('Get Premium for £4.99');
  expect(
    await screen.findByText('You have Premium until 4 Feb 2099.'),
  ).toBeVisible();
  const receipts = http.history.post.map(({ data }) =>
    testReceiptSchema.parse(JSON.parse(JSON.parse(data).receipt)),
  );
  expect(receipts).toMatchObject([{ productId: 'premium_week' }]);
  stopWatching();
});

it('restores a purchase that never reached the server', async () => {
  http
    .onPost('purchases')
    .networkErrorOnce()
    .onPost('purchases')
    .reply(200, PREMIUM);
  await open();
  await press(/Get Premium/);
  expect(
    await screen.findByText(/could not reach the server/),
  ).toBeOnTheScreen();
  await press('Restore purchases');
  expect(
    await screen.findByText('Your Premium plan is restored.'),
  ).toBeOnTheScreen();
});

it("finds nothing to restore in another account's receipt", async () => {
  await billing.purchase('premium_month');
  http
    .onPost('purchases')
    .reply(409, { code: 'receipt_used', message: 'Used.' });
  await open();
  await press('Restore purchases');
  expect(await screen.findByText(/no current purchase/)).toBeOnTheScreen();
});

it('sells nothing when the server cannot validate receipts', async () => {
  await open({ isAvailable: false });
  expect(await screen.findByText(/Purchases are unavailable/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Get Premium/ })).toBeNull();
});
