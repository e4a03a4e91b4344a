import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { SCREEN_SCENARIOS } from './support/screen-scenarios';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The mobile workspace is CommonJS.
const requireModule = createRequire(import.meta.url);

// `npm run screenshots` sets the directory, and saves every variant there for review.
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
const ALL_VARIANTS = [320, 390, 768, 1180].flatMap((width) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    ['en', 'de'].map((language) => ({ width, colorScheme, language })),
  ),
);
const TESTED_VARIANTS = [
  { width: 320, colorScheme: 'dark', language: 'de' },
  { width: 1180, colorScheme: 'light', language: 'en' },
];

// A browser has no text size setting. The tab bar and avatars cap their text size on a phone.
const LARGE_TEXT_VARIANT = { width: 390, colorScheme: 'light', language: 'de', hasLargeText: true };
const LARGE_TEXT_CSS = 'main [dir=auto]:not([aria-hidden] *), [role=dialog] [dir=auto] { zoom: 2 }';

function addStyleSheet(css: string) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

function findOverflowingTexts(page: Page) {
  return page
    .locator('[dir=auto]:not(input)')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth + 1)
        .map((element) => element.textContent),
    );
}

async function checkScreen(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(summaries, `axe violations on ${screenName}`).toEqual([]);
  expect.soft(await findOverflowingTexts(page), `clipped text on ${screenName}`).toEqual([]);
}

const variants = [...(screenshotDirectory ? ALL_VARIANTS : TESTED_VARIANTS), LARGE_TEXT_VARIANT];

for (const { width, colorScheme, language, hasLargeText } of variants) {
  const variantName = `${width}-${colorScheme}-${language}${hasLargeText ? '-large-text' : ''}`;
  const texts = requireModule(`../../mobile/src/locales/${language}`)[language];

  test.describe(variantName, () => {
    const height = { 320: 640, 390: 844, 768: 1024, 1180: 820 }[width];
    test.use({
      viewport: { width, height },
      colorScheme,
      locale: texts.locale,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [areaName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`${areaName} screens meet WCAG 2.2 AA and clip no text`, async ({ page, server }) => {
        test.slow();
        if (hasLargeText) await page.addInitScript(addStyleSheet, LARGE_TEXT_CSS);
        let screenCount = 0;
        async function inspectScreen(screenName: string, target = page) {
          screenCount += 1;
          if (!screenshotDirectory) return checkScreen(target, screenName);
          const fileName = `${areaName}-${String(screenCount).padStart(2, '0')}-${screenName}.png`;
          await target.screenshot({ path: `${screenshotDirectory}/${variantName}/${fileName}` });
        }
        await runScenario({ page, server, texts, inspectScreen });
      });
    }
  });
}
