import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

const LAYOUT_DELAY_MS = 250;

/** A UUID, an ISO date, a translation key or placeholder, or a stringified non-value. */
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|^[a-z]+[A-Za-z]*(\.[a-zA-Z_]{4,})+$|\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object/;

/** Runs in the page. Lists each visible text, and whether it crosses the page's edge outside a horizontal scroller. */
function listVisibleTexts() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea), svg text')]
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
    )
    .map((element) => {
      const { left, right } = element.getBoundingClientRect();
      return {
        text: element.textContent,
        isClipped: (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element),
      };
    });
}

async function listDefectiveTexts(page) {
  const texts = await page.evaluate(listVisibleTexts);
  return texts.filter(({ text, isClipped }) => isClipped || RAW_VALUE.test(text));
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Checks the current screen at 1440, 320 and 390 px for clipped text, raw values and serious axe violations.
 * With SCREENSHOT_DIRECTORY set, it also saves `<name>-<language>-<width>.png` there.
 */
export async function auditScreen(page, name) {
  const originalViewport = page.viewportSize();
  for (const viewport of VIEWPORTS) {
    const label = `${name}-${test.info().project.use.locale.slice(0, 2)}-${viewport.width}`;
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${label}.png`, caret: 'initial' });
    }
    // A chart is redrawn some frames after a resize.
    await expect
      .configure({ soft: true })
      .poll(() => listDefectiveTexts(page), label)
      .toEqual([]);
    // The two phone widths render the same elements.
    if (viewport.width !== 390) {
      expect.soft(await listAccessibilityViolations(page), label).toEqual([]);
    }
  }
  await page.setViewportSize(originalViewport);
}
