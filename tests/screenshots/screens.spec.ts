import { expect, type Page, test } from '@playwright/test';
import { openApp } from '../e2e/browserApp';
import { FLOWS } from './flows';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

for (const { width, height, insets } of PHONES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${width}x${height}-${colorScheme}`;

    test.describe(variant, () => {
      test.use({ viewport: { width, height }, colorScheme });

      for (const { name, scenario, runFlow } of FLOWS) {
        test(name, async ({ page }) => {
          await setSafeAreaInsets(page, insets);
          await openApp(page, scenario);
          await runFlow(page, async (state) => {
            await page.waitForTimeout(350);
            await page.screenshot({ path: `screenshots/${variant}/${name}-${state}.png` });
          });
          expect(await page.pageErrors()).toEqual([]);
        });
      }
    });
  }
}
