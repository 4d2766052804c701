import type { Browser, BrowserContextOptions, FileChooser, Locator, Page } from '@playwright/test';

const SIGN_IN_TIMEOUT_MS = 90_000;

type Name = string | RegExp;
/** Settings of the simulated device, by name: see dev/browser/controls.ts. */
type Controls = Record<string, unknown>;

export interface PhoneOptions extends BrowserContextOptions {
  previewUrl: string;
  athlete?: { subject: string };
  controls?: Controls;
}

/** One install of the app in Chromium. */
export interface Phone {
  page: Page;
  uncaughtErrors: string[];
  getButton(name: Name): Locator;
  getTab(name: Name): Locator;
  /** Ignores the screens that navigation keeps mounted out of sight. */
  getText(text: Name): Locator;
  tapButton(name: Name): Promise<void>;
  openTab(name: Name): Promise<void>;
  setControls(controls: Controls): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  openLink(path: string): Promise<void>;
  /** Kills the app and launches it again. */
  restartApp(): Promise<unknown>;
  pickFiles(
    openPicker: () => Promise<unknown>,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void>;
  getDeviceEvents(type: string): Promise<unknown[]>;
}

function setControlsInPage(controls: Controls): void {
  for (const [name, value] of Object.entries(controls)) {
    const key = `control:${name}`;
    localStorage.setItem(key, JSON.stringify(value));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }
}

function readDeviceEventsInPage(): { type: string; detail: unknown }[] {
  return JSON.parse(localStorage.getItem('control:deviceEvents') ?? '[]');
}

function buildStorageState(previewUrl: string, controls: Controls) {
  const entries = Object.entries(controls).map(([name, value]) => ({
    name: `control:${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage: entries }] };
}

/** Opens a fresh install at phone size, signed in as `athlete` when one is given. */
export async function createPhone(
  browser: Browser,
  { previewUrl, athlete, controls, ...contextOptions }: PhoneOptions,
): Promise<Phone> {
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
  const uncaughtErrors: string[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));

  const phone: Phone = {
    page,
    uncaughtErrors,
    getButton: name => page.getByRole('button', { name, exact: true }),
    getTab: name => page.getByRole('tab', { name, exact: true }).last(),
    getText: text => page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')),
    tapButton: name => phone.getButton(name).last().click(),
    openTab: name => phone.getTab(name).click(),
    setControls: values => page.evaluate(setControlsInPage, values),
    setOffline: isOffline => phone.setControls({ isOffline }),
    openLink: path => phone.setControls({ incomingLink: `traction://${path}` }),
    restartApp: () => page.reload(),
    async pickFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
    async getDeviceEvents(type) {
      const events = await page.evaluate(readDeviceEventsInPage);
      return events.filter(event => event.type === type).map(event => event.detail);
    },
  };

  await page.goto(previewUrl);
  if (athlete) {
    await page.getByRole('button', { name: /Google/ }).click({ timeout: SIGN_IN_TIMEOUT_MS });
    await page.getByRole('tablist').last().waitFor({ timeout: SIGN_IN_TIMEOUT_MS });
  }
  return phone;
}
