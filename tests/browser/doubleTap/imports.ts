import { button, expect, shown } from '../support/app';
import { pickFile } from '../support/pickFile';
import { pressAll } from '../support/pressing';

export default function imports() {
  const isImported = (page) => expect(shown(page, '1 entry imported')).toBeVisible();
  const isUndone = (page) => expect(shown(page, 'The import was undone.')).toBeVisible();
  return {
    records: {},
    actions: [
      {
        name: 'Import a file',
        path: '/import',
        async ready(page, round) {
          if (round === 0)
            await pickFile(page, 'Choose a file', 'tolls.csv', 'Date,Description,Cost\n2025-01-14,Toll,5');
          return button(page, 'Import');
        },
        async once(page) {
          await isImported(page);
          await pressAll(page, 'Undo the import');
          await isUndone(page);
        },
      },
      {
        name: 'Undo an import',
        async ready(page) {
          await pressAll(page, 'Import');
          await isImported(page);
          return button(page, 'Undo the import');
        },
        once: isUndone,
      },
    ],
  };
}
