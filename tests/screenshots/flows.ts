import type { Page } from '@playwright/test';
import { advanceSeconds, openTab, pressButton } from '../e2e/browserApp';

type FlowSteps = (page: Page, captureState: (state: string) => Promise<void>) => Promise<void>;

function defineFlow(name: string, scenario: string, runFlow: FlowSteps) {
  return { name, scenario, runFlow };
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  for (let offset = 0; offset < distance; offset += 400) {
    await page.mouse.wheel(0, Math.min(400, distance - offset));
    await page.waitForTimeout(150);
  }
}

async function toggleChip(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
}

export const FLOWS = [
  defineFlow('onboarding', 'denied-permission', async (page, captureState) => {
    for (const state of ['1-timer', '2-streak', '3-privacy']) {
      await captureState(state);
      await pressButton(page, 'Next');
    }
    await captureState('4-reminder');
    await page.getByRole('switch').click();
    await captureState('5-denied');
  }),
  defineFlow('paywall', 'slow-purchase', async (page, captureState) => {
    await captureState('plans');
    await pressButton(page, 'Terms');
    await captureState('terms');
    await pressButton(page, 'Back');
    await pressButton(page, 'Close');
    await captureState('settings');
    await pressButton(page, 'See plans');
    await pressButton(page, 'Restore');
    await captureState('restoring');
    await advanceSeconds(page, 26);
    await captureState('nothing-to-restore');
    await advanceSeconds(page, 16);
    await pressButton(page, /^Buy/);
    await captureState('purchasing');
    await advanceSeconds(page, 20);
    await captureState('failed-or-timed-out');
  }),
  defineFlow('paywall-pending', 'pending-purchase', async (page, captureState) => {
    await pressButton(page, /^Buy/);
    await captureState('approval');
  }),
  defineFlow('paywall-offline', 'store-offline', (_, captureState) => captureState('retry')),
  defineFlow('paywall-loading', 'store-unresponsive', (_, captureState) => captureState('plans')),
  defineFlow('launch-checking', 'stale-entitlement', (_, captureState) => captureState('purchase')),
  defineFlow('launch-error', 'failing-reads', (_, captureState) => captureState('retry')),
  defineFlow('empty', 'entitled', async (page, captureState) => {
    await captureState('home');
    await scrollDown(page, 1200);
    await captureState('home-bottom');
    await openTab(page, 'History');
    await captureState('history');
  }),
  defineFlow('home', 'regular', async (page, captureState) => {
    await captureState('afternoon');
    await page.clock.fastForward('07:00:00');
    await captureState('evening');
    await scrollDown(page, 1200);
    await captureState('bottom');
  }),
  defineFlow('routine', 'regular', async (page, captureState) => {
    await pressButton(page, /^Desk break/);
    await captureState('desk');
    await pressButton(page, /^Side neck stretch/);
    await captureState('move-detail');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, /^Wednesday/);
    await captureState('longest-name');
    await pressButton(page, 'Start');
    await advanceSeconds(page, 8);
    await captureState('player-30-moves');
    await page.reload();
    await page.getByText('Pick up where you left off').waitFor();
    await captureState('interrupted');
    await pressButton(page, 'Resume');
    await advanceSeconds(page, 70);
    page.once('dialog', (dialog) => dialog.accept());
    await pressButton(page, 'End');
    await captureState('ended-30-moves');
  }),
  defineFlow('player', 'regular', async (page, captureState) => {
    await pressButton(page, 'Start Desk break');
    await captureState('1-ready');
    await pressButton(page, 'Previous');
    await advanceSeconds(page, 24.5);
    await captureState('2-next-up');
    await advanceSeconds(page, 10);
    await captureState('3-running');
    await pressButton(page, 'Skip');
    await pressButton(page, 'Previous');
    await advanceSeconds(page, 20);
    await captureState('4-switch-sides');
    await pressButton(page, 'Pause');
    await captureState('5-paused');
    await pressButton(page, 'Resume');
    await advanceSeconds(page, 220);
    await captureState('6-complete');
    await pressButton(page, 'Done');
    await pressButton(page, 'Start Evening');
    await captureState('7-ready-floor');
    for (let index = 0; index < 7; index += 1) await pressButton(page, /^Skip/);
    await captureState('8-not-counted');
  }),
  defineFlow('save-error', 'failing-writes', async (page, captureState) => {
    await pressButton(page, 'Start Desk break');
    await advanceSeconds(page, 262);
    await captureState('summary');
  }),
  defineFlow('library', 'entitled', async (page, captureState) => {
    await openTab(page, 'Library');
    await captureState('all');
    await toggleChip(page, 'Wrists');
    await captureState('wrists');
    await toggleChip(page, 'Floor');
    await captureState('no-match');
    await pressButton(page, 'Clear filters');
    await scrollDown(page, 1400);
    await page.getByText('Session ends here').scrollIntoViewIfNeeded();
    await scrollDown(page, 120);
    await captureState('cut');
  }),
  defineFlow('builder', 'regular', async (page, captureState) => {
    await pressButton(page, 'New routine');
    await captureState('1-empty');
    await pressButton(page, 'Save');
    await captureState('2-errors');
    await pressButton(page, 'Back');
    await pressButton(page, /^Wednesday/);
    await pressButton(page, 'Edit');
    await captureState('3-30-moves');
    await scrollDown(page, 4400);
    await captureState('4-bottom');
    await pressButton(page, 'Add moves');
    await toggleChip(page, 'Hips');
    await pressButton(page, /^Add Seated/);
    await captureState('5-picker-full');
  }),
  defineFlow('history', 'regular', async (page, captureState) => {
    await openTab(page, 'History');
    await captureState('calendar');
    await scrollDown(page, 480);
    await captureState('list');
    const row = await page.getByLabel(/^Morning.*not counted/).boundingBox();
    await page.mouse.move(row.x + row.width - 20, row.y + 30);
    await page.mouse.down();
    await page.mouse.move(row.x + row.width - 170, row.y + 30, { steps: 10 });
    await captureState('swipe');
    await page.mouse.up();
    await captureState('undo');
  }),
  defineFlow('history-error', 'failing-history', async (page, captureState) => {
    await openTab(page, 'History');
    await captureState('retry');
  }),
  defineFlow('long-history', 'long-history', async (page, captureState) => {
    await captureState('home');
    await pressButton(page, /^See all/);
    await captureState('routines');
    await pressButton(page, 'Back');
    await openTab(page, 'History');
    await pressButton(page, 'Previous month');
    await captureState('calendar');
  }),
  defineFlow('settings', 'entitled', async (page, captureState) => {
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await captureState('1-top');
    await scrollDown(page, 1200);
    await captureState('2-bottom');
    await pressButton(page, 'Privacy statement');
    await captureState('3-privacy');
    await pressButton(page, 'Back');
    await pressButton(page, 'Stretching safely');
    await captureState('4-safety');
  }),
];
