import type { Browser } from '@playwright/test';

function setControlsInPage(controls) {
  for (const [name, value] of Object.entries(controls)) {
    const key = `control:${name}`;
    localStorage.setItem(key, JSON.stringify(value));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }
}

function buildStorageState(previewUrl, controls) {
  const entries = Object.entries(controls).map(([name, value]) => ({
    name: `control:${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage: entries }] };
}

/**
 * Opens a fresh install at phone size, signed in as `athlete` when one is given.
 * `controls` sets the simulated device: see dev/browser/controls.ts.
 */
export async function createPhone(
  browser: Browser,
  { previewUrl, athlete, controls, ...contextOptions },
) {
  const login = athlete && { login: { subject: athlete.subject } };
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    storageState: buildStorageState(previewUrl, { ...login, ...controls }),
    ...contextOptions,
  });
  const page = await context.newPage();
  const uncaughtErrors = [];
  page.on('pageerror', error => uncaughtErrors.push(error.stack));

  const phone = {
    page,
    uncaughtErrors,
    getButton: name => page.getByRole('button', { name, exact: true }),
    /** Ignores the screens that navigation keeps mounted out of sight. */
    getText: text => page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')),
    tapButton: name => phone.getButton(name).last().click(),
    openTab: name => page.getByRole('tab', { name, exact: true }).last().click(),
    setControls: values => page.evaluate(setControlsInPage, values),
    setOffline: isOffline => phone.setControls({ isOffline }),
    openLink: path => phone.setControls({ incomingLink: `traction://${path}` }),
    /** Kills the app and launches it again. */
    restartApp: () => page.reload(),
    async pickFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
    async getDeviceEvents(type) {
      const events = await page.evaluate(() =>
        JSON.parse(localStorage.getItem('control:deviceEvents') ?? '[]'),
      );
      return events.filter(event => event.type === type).map(event => event.detail);
    },
  };

  await page.goto(previewUrl);
  if (athlete) {
    await page.getByRole('button', { name: /Google/ }).click({ timeout: 90_000 });
    await page.getByRole('tablist').last().waitFor({ timeout: 90_000 });
  }
  return phone;
}
