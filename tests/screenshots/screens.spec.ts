import { expect, type Page, test } from '@playwright/test';
import { openApp } from '../e2e/browserApp';
import { FLOWS } from './flows';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

/** Pads the element from which react-native-safe-area-context reads the insets in a browser. */
async function setSafeAreaInsets(page: Page, { top, bottom }: { top: number; bottom: number }) {
  await page.addInitScript((padding) => {
    const sheet = new CSSStyleSheet();
    sheet.insertRule(`[style*="safe-area-inset"] { padding: ${padding} !important }`);
    document.adoptedStyleSheets = [sheet];
  }, `${top}px 0 ${bottom}px`);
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
