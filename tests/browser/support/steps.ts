import { dayOf, plusDays } from '@/domain/measures/calendar';

import { button, expect, fillIn } from './app';

export const today = dayOf(Date.now());
export const daysAgo = (days) => plusDays(today, -days);

/** Presses the form's button and waits until the form has gone. */
export async function save(page, name = 'Save') {
  await button(page, name).waitFor();
  const formAddress = page.url();
  await button(page, name).click();
  await expect(button(page, name)).toBeHidden();
  // The address follows a moment later; a reload before that would open the form again.
  if (name === 'Save') await page.waitForFunction((address) => location.href !== address, formAddress);
}

export async function startWithVehicle(page, fields) {
  await page.goto('/');
  await button(page, 'Use on this device only').click();
  await button(page, 'Add vehicle').click();
  await fillIn(page, fields);
  await save(page);
}

export async function pickFromMenu(page, row, action) {
  await button(page, typeof row === 'string' ? `Options for ${row}` : row)
    .first()
    .click();
  await button(page.getByRole('dialog'), action).click();
}

/** Answers the browser's file dialog, which the named option of the open sheet shows. */
export async function attach(page, source, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

export const aPhoto = async (page) => ({ name: 'invoice.png', mimeType: 'image/png', buffer: await page.screenshot() });

/** Records the browser's notifications in `window.notified`. */
export const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.notified.push(Object.assign(this, { title, body }));
      }
    };
  });

export const notified = (page) => page.evaluate(() => window.notified.map(({ title, body }) => `${title}: ${body}`));

/** Saves a form that asks a question first. */
export async function saveAndAnswer(page, question, answer) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(question);
  const formAddress = page.url();
  await button(page.getByRole('dialog'), answer).click();
  await page.waitForFunction((address) => location.href !== address, formAddress);
}
