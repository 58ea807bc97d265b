import type { Page } from '@playwright/test';

/** Opens the preview on a Tuesday afternoon. The clock then runs, and tests can advance it. */
export async function openApp(page: Page, scenario?: string) {
  await page.clock.install({ time: '2027-01-12T14:00:00Z' });
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await page.getByRole('heading').first().waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Waits afterwards for the transition and the double-tap guard. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click();
  await page.waitForTimeout(450);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Jumps in steps below the Player's 5 s limit for a gap between ticks. */
export async function advanceSeconds(page: Page, seconds: number) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 2) {
    await page.clock.fastForward(Math.min(2, seconds - elapsedSeconds) * 1000);
  }
}
