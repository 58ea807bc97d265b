import { expect, type Page, test } from '@playwright/test';
import { advanceSeconds, getButton, getHeading, openApp, openTab, pressButton } from './browserApp';

/** Get ready, 4 minutes of moves and six Next up countdowns. */
const DESK_SESSION_SECONDS = 261;

async function startDeskSession(page: Page) {
  await pressButton(page, /^Desk break/);
  await pressButton(page, 'Start');
  await expect(getHeading(page, 'Move 1 of 7')).toBeVisible();
}

async function finishDeskSession(page: Page) {
  await startDeskSession(page);
  await advanceSeconds(page, DESK_SESSION_SECONDS);
  await expect(page.getByLabel('Completed: 7/7')).toBeVisible();
}

async function setVisibilityState(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('History lists a whole desk session after a reload', async ({ page }) => {
  await openApp(page, 'entitled');
  await finishDeskSession(page);
  await pressButton(page, 'Done');

  await page.reload();
  await openTab(page, 'History');

  await expect(page.getByLabel(/^Desk break, .*, 4 min, 7 of 7 moves$/)).toBeVisible();
  await expect(page.getByLabel('Day streak: 1')).toBeVisible();
});

test('a new user sets up, buys and finishes a session with no external request', async ({
  page,
  baseURL,
}) => {
  const requestOrigins = new Set();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await openApp(page);

  for (const pageNumber of [1, 2, 3]) {
    await expect(page.getByLabel(`Page ${pageNumber} of 3`)).toBeVisible();
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Continue');
  await pressButton(page, 'Buy for $24.99 a year');
  await finishDeskSession(page);

  await expect(page.getByText('+1', { exact: true })).toBeVisible();
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('hiding the page pauses the session, and the hidden time is not counted', async ({ page }) => {
  await openApp(page, 'entitled');
  await startDeskSession(page);
  await advanceSeconds(page, 6);

  await setVisibilityState(page, 'hidden');
  await expect(getButton(page, 'Resume')).toBeVisible();
  const pausedTime = await page.getByRole('timer').textContent();
  await page.clock.fastForward('02:00');
  await setVisibilityState(page, 'visible');
  await advanceSeconds(page, 4);

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(pausedTime);
});
