import { existsSync } from 'node:fs';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { chromium } from 'playwright-core';

const PHONES = {
  320: { height: 640, insets: { top: 20 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
};

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM || candidates.find((file) => existsSync(file));
  if (!found) throw new Error('Put chromium on PATH, or set CHROMIUM to where it is.');
  return found;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

/** The words or the labelled control on top, since screens underneath stay in the page. */
const named = (page, name) =>
  page
    .getByText(name, { exact: true })
    .or(page.getByLabel(name, { exact: true }))
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .last();

/** The preview in a window of a phone's size, with a phone's safe areas. It allows what it is asked. */
export async function openPreview(browser, url, look = {}) {
  const page = await browser.newPage({ timezoneId: 'America/Chicago' });
  // A real dialog swallows a tap that lands while it is open, and may open as the browser closes.
  await page.addInitScript('window.confirm = () => true');
  const devTools = await page.context().newCDPSession(page);

  async function become({ width = 390, colorScheme = 'light' }) {
    const { height, insets } = PHONES[width];
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  await become(look);
  // The first visit waits for the whole app to be bundled.
  await page.goto(url, { timeout: 600_000 });

  return {
    page,
    become,
    gone: (name) => named(page, name).waitFor({ state: 'hidden' }),
    /** Waits for it, and resolves to its words. */
    shown: (name) => named(page, name).textContent(),
    /** A list draws only the rows near the screen. */
    async scrollTo(name) {
      const viewport = page.viewportSize();
      await page.mouse.move(viewport.width / 2, viewport.height / 2);
      await retry(async () => {
        await named(page, name)
          .waitFor({ timeout: 1500 })
          .catch(async (error) => {
            await page.mouse.wheel(0, viewport.height / 2);
            throw error;
          });
      }, 30);
    },
    type: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    async tap(...names) {
      for (const name of names) await named(page, name).click();
    },
    async signInAs(login) {
      const [provider] = await Promise.all([
        page.waitForEvent('popup'),
        named(page, /^Continue with/).click(),
      ]);
      await provider.getByText(login, { exact: true }).click({ noWaitAfter: true });
    },
  };
}
