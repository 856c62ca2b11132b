import { expect, type Page } from '@playwright/test';
import { drawPhoto } from './photos.ts';

export const ROOM_TITLE = 'Sunny double by the park';

export function press(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fill(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function choose(
  page: Page,
  question: string,
  answer: string,
): Promise<void> {
  return page
    .getByRole('radiogroup', { name: question, exact: true })
    .getByRole('radio', { name: answer, exact: true })
    .click();
}

export function goToStep(page: Page, name: string): Promise<void> {
  return page
    .getByRole('tab', { name: new RegExp(`^Step \\d: ${name}`) })
    .click();
}

export async function addPhotos(page: Page, count: number): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  const photos = Array.from({ length: count }, (_, index) => drawPhoto(index));
  await (await chooser).setFiles(await Promise.all(photos));
  await expect(page.getByText(`${count} of 12`)).toBeVisible();
}

/** From the first step to a £650 room at LS6 1AN with two photos, ready to publish. */
export async function writeRoomAd(page: Page): Promise<void> {
  await press(page, 'Next');
  await fill(page, 'Postcode', 'LS6 1AN');
  await press(page, 'Next');
  await fill(page, 'Rent', '650');
  await press(page, 'A month, £650');
  await choose(page, 'Are all bills included?', 'All included');
  await press(page, 'Next');
  await choose(page, 'Room size', 'Double');
  await press(page, 'Now');
  await choose(page, 'How many people live there?', '2');
  await press(page, 'Next');
  await addPhotos(page, 2);
  await fill(page, 'Title', ROOM_TITLE);
  await fill(
    page,
    'Description',
    'A sunny double room in a calm house, near the park.',
  );
}
