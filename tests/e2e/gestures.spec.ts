import { expect, type Locator, type Page, test } from '@playwright/test';
import { getButton, getHeading, openApp, openTab, pressButton } from './browserApp';

const DRAG_STEP_COUNT = 12;

/** Lets the page draw a frame, so that it handles each pointer event as it would a finger's. */
function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function dragElement(element: Locator, { deltaX = 0, deltaY = 0 }) {
  const page = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await page.mouse.move(x + width / 2 + deltaX * progress, y + height / 2 + deltaY * progress);
    await waitForFrame(page);
  }
  await page.mouse.up();
}

test('dragging the last move of the Builder to the top changes the saved order', async ({
  page,
}) => {
  await openApp(page, 'entitled');
  await pressButton(page, 'Build your first routine');
  await page.getByLabel('Routine name').fill('Lunch');
  await pressButton(page, 'Add moves');
  for (const name of ['Side neck stretch', 'Seated figure four', 'Overhead reach']) {
    await pressButton(page, `Add ${name}`);
  }
  await pressButton(page, 'Done · 3 moves');
  await expect(getHeading(page, 'Add moves')).toBeHidden();

  const handles = page.getByTestId('drag-handle');
  const deltaY = (await handles.first().boundingBox()).y - (await handles.last().boundingBox()).y;
  await dragElement(handles.last(), { deltaY });
  await expect(page.getByText('1. Overhead reach')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getButton(page, /, \d+ seconds$/)).toContainText([
    'Overhead reach',
    'Side neck stretch',
    'Seated figure four',
  ]);
});

test('a drag that changes nothing, then a tap on a handle, leaves the rows usable', async ({
  page,
}) => {
  await openApp(page, 'regular');
  await pressButton(page, /^After lunch/);
  await pressButton(page, 'Edit');
  const handles = page.getByTestId('drag-handle');
  await dragElement(handles.nth(1), { deltaY: 20 });
  await page.waitForTimeout(1000);
  await handles.first().click({ delay: 150 });

  await pressButton(page, 'Move down: Wrist flexor stretch');
  await expect(page.getByText('2. Wrist flexor stretch')).toBeVisible();
});

test.describe('swiping a session in History', () => {
  const getRow = (page: Page) => page.getByLabel(/^Evening, .*7 of 7 moves$/);

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'regular');
    await openTab(page, 'History');
    await expect(page.getByLabel('Sessions: 21')).toBeVisible();
  });

  test('deletes it, and Undo restores it', async ({ page }) => {
    await dragElement(getRow(page), { deltaX: -170 });
    await expect(getRow(page)).toHaveCount(0);

    await pressButton(page, 'Undo');
    await expect(getRow(page)).toBeVisible();
    await expect(page.getByLabel('Sessions: 21')).toBeVisible();
  });

  test('by a short distance keeps it', async ({ page }) => {
    const getRowX = async () => Math.round((await getRow(page).boundingBox()).x);
    const initialX = await getRowX();
    await dragElement(getRow(page), { deltaX: -50 });

    await expect.poll(getRowX).toBe(initialX);
    await expect(page.getByLabel('Sessions: 21')).toBeVisible();
  });
});
