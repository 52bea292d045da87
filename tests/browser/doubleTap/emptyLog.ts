import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, expect, shown } from '../support/app';
import { pickFile } from '../support/pickFile';
import { goTo, inSheet, press, pressAll, pressInMenu } from '../support/pressing';

const ARCHIVE = readFileSync(join(__dirname, '../../fixtures/release-1/backup.zip'));

export default function emptyLog() {
  const deviceOnly = (page) => button(page, 'Use on this device only');
  const isEmpty = (page) => expect(button(page, 'Try a sample vehicle')).toBeVisible();
  async function askToErase(page) {
    await goTo(page, '/settings');
    await pressAll(page, "Erase this device's data");
    return inSheet(page, 'Delete');
  }
  const startAfresh = (page) => press(deviceOnly(page)).then(() => isEmpty(page));

  return {
    records: {},
    actions: [
      {
        name: 'Try a sample vehicle',
        path: '/vehicles',
        ready: (page) => button(page, 'Try a sample vehicle'),
        async once(page) {
          const samples = button(page, /^Sample car/);
          await expect(samples).toHaveCount(1);
          await press(samples);
          await pressInMenu(page, 'Sample car', 'Delete vehicle');
          await press(inSheet(page, 'Delete'));
          await isEmpty(page);
        },
      },
      {
        name: 'Use on this device only',
        writes: 0,
        async ready(page) {
          await press(await askToErase(page));
          return deviceOnly(page);
        },
        once: isEmpty,
      },
      { name: "Erase this device's data", writes: 0, ready: askToErase, once: startAfresh },
      {
        name: 'Restore an archive',

        async ready(page) {
          await goTo(page, '/import');
          await pickFile(page, 'Choose a file', 'backup.zip', ARCHIVE);
          return button(page, 'Restore');
        },
        async once(page) {
          await expect(shown(page, /records restored/)).toBeVisible();
          await press(await askToErase(page));
          await startAfresh(page);
        },
      },
    ],
  };
}
