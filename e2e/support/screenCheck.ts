import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { join } from 'node:path';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const { SCREENSHOT_DIRECTORY } = process.env;

async function saveScreenshot(page, name) {
  if (SCREENSHOT_DIRECTORY) {
    await page.screenshot({
      path: join(
        SCREENSHOT_DIRECTORY,
        String(page.viewportSize().width),
        `${name}.png`
      ),
      animations: 'disabled',
    });
  }
}

/** Runs in the page. Returns the text that is cut off, past the screen's edge or broken inside a word. */
function listClippedText() {
  function hasBrokenWord({ firstChild: textNode }) {
    return [...(textNode?.nodeValue ?? '').matchAll(/[\w$,.]+/g)].some(
      (word) => {
        const range = new Range();
        range.setStart(textNode, word.index);
        range.setEnd(textNode, word.index + word[0].length);
        return range.getClientRects().length > 1;
      }
    );
  }

  // The strip of days scrolls sideways by design.
  return [
    ...document.querySelectorAll(
      '[dir="auto"]:not([aria-hidden="true"] *, [aria-label="Next two weeks"] *)'
    ),
  ]
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth ||
        hasBrokenWord(element)
    )
    .map((element) => element.textContent);
}

/**
 * Asserts that the screen has no serious accessibility violation and no
 * clipped text at 320 pt. With SCREENSHOT_DIRECTORY set, saves both widths.
 */
export async function checkScreen(app, name, expectedText) {
  const { page } = app;
  await app.expectText(expectedText);
  await page.evaluate(() =>
    document
      .getAnimations()
      .filter(
        (animation) => animation.effect.getTiming().iterations !== Infinity
      )
      .forEach((animation) => animation.finish())
  );

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone scrolls by touch or by screen-reader gesture, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
  await saveScreenshot(page, name);

  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await expect
    .poll(() => page.evaluate(listClippedText), `clipped text on ${name}`)
    .toEqual([]);
  await saveScreenshot(page, name);
  await page.setViewportSize(viewport);
}
