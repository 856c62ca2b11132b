import type { Locator } from '@playwright/test';

const STEPS = 12;

/** Sends real touches, which Playwright's own API can do only for a tap. */
export async function swipeLeft(target: Locator): Promise<void> {
  const page = target.page();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width * (0.85 - (0.7 * step) / STEPS), y: y + height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
