import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test } from '../screenshots/demoSnapshot';
import { expect } from './journey';
import { applyLargeText } from './largeText';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../out/screenshots', import.meta.url));
const SETTLE_DELAY_MS = 400;

const VARIANTS = {
  'en-dark-390': { locale: 'en', theme: 'dark', viewport: { width: 390, height: 844 } },
  'fr-light-320': { locale: 'fr', theme: 'light', viewport: { width: 320, height: 640 } },
  'fr-dark-large': {
    locale: 'fr',
    theme: 'dark',
    viewport: { width: 390, height: 844 },
    hasLargeText: true,
  },
};

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch or by screen reader, never by keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Runs `tour` once per variant on the demo data. The tour calls `captureScreen(phone, name)` on each
 * screen and state, which saves a picture and checks it with axe.
 */
export function defineScreenshotTour(area, tour) {
  for (const [variantName, { locale, theme, viewport, hasLargeText }] of Object.entries(VARIANTS)) {
    test(`${area} ${variantName}`, async ({ server, world, openPhone }) => {
      const { createTranslator } = await import('../../src/i18n');

      async function openVariantPhone(options = {}) {
        if (options.athlete) await server.updateUser(options.athlete.id, { locale, theme });
        return openPhone({ locale, viewport, colorScheme: theme, ...options });
      }

      async function captureScreen({ page }, name) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        if (hasLargeText) {
          await page.evaluate(applyLargeText);
          await page.waitForTimeout(SETTLE_DELAY_MS);
        }
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${area}-${name}.png` });
        if (!hasLargeText) expect.soft(await findSeriousViolations(page), name).toEqual([]);
      }

      await tour({
        server,
        world,
        openPhone: openVariantPhone,
        captureScreen,
        t: createTranslator(locale).t,
        locale,
      });
    });
  }
}
