import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, expect, shown } from '../support/app';
import { pickFile } from '../support/pickFile';
import { pickFromMenu } from '../support/steps';

const ARCHIVE = readFileSync(join(__dirname, '../../fixtures/release-1/backup.zip'));

export default function emptyLog() {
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
          await samples.click();
          await pickFromMenu(page, 'Sample car', 'Delete vehicle');
          await button(page.getByRole('dialog'), 'Delete').click();
          await expect(button(page, 'Try a sample vehicle')).toBeVisible();
        },
      },
      {
        name: 'Restore an archive',
        async ready(page) {
          await page.goto('/import');
          await pickFile(page, 'Choose a file', 'backup.zip', ARCHIVE);
          return button(page, 'Restore');
        },
        once: (page, round) =>
          expect(shown(page, round === 0 ? /records restored/ : /already has every record/)).toBeVisible(),
      },
    ],
  };
}
