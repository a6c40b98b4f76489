import { rm } from 'node:fs/promises';
import path from 'node:path';
import { launchBrowser, openPreview } from '../browser/support/browser.ts';
import { startDev } from '../browser/support/dev-run.ts';
import { TOURS } from './tours.ts';

const FOLDER = path.join(import.meta.dirname, '../../screenshots');

/** Long enough for a sheet to rise and a list to lay itself out again. */
const SETTLE_MS = 400;

/** One thing changes at a time, ending on the look that the tours' steps are written for. */
const LOOKS = [
  ['dark', 390],
  ['dark', 320],
  ['light', 320],
  ['light', 390],
];

async function takePictures(phone, name) {
  await phone.page.waitForTimeout(SETTLE_MS);
  await phone.gone('Loading');
  for (const [colorScheme, width] of LOOKS) {
    await phone.become({ colorScheme, width });
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({
      path: path.join(FOLDER, `${colorScheme}-${width}`, `${name}.png`),
    });
  }
}

async function takeTour(phone, login, stops) {
  await takePictures(phone, 'sign-in');
  await phone.signInAs(login);
  await phone.gone(/^Continue with/);
  for (const [name, steps] of Object.entries(stops)) {
    console.log(name);
    for (const step of steps) await (typeof step === 'function' ? step(phone) : phone.tap(step));
    await takePictures(phone, name);
  }
}

const named = process.argv.slice(2);
if (named.length === 0) await rm(FOLDER, { recursive: true, force: true });

const browser = await launchBrowser();
const dev = await startDev();
try {
  for (const login of named.length > 0 ? named : Object.keys(TOURS)) {
    const phone = await openPreview(browser, dev.previewUrl);
    await takeTour(phone, login, TOURS[login]).catch((error) => {
      console.error(`The tour as ${login} stopped. ${error.message}`);
      process.exitCode = 1;
    });
    await phone.page.close();
  }
} finally {
  await browser.close();
  await dev.stop();
}
