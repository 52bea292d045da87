import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { ColourRole } from '../src/components/theme/palette';
import { WIDGET_KINDS } from '../src/domain/widgets/widgets';
import type english from '../src/i18n/catalogues/en/widgets.json';
import type { Language } from '../src/i18n/languages';

/** The Swift and Kotlin know each as `widget_ROLE`. */
export const WIDGET_COLOURS: ColourRole[] = ['surface', 'ink', 'muted', 'accent', 'due', 'bad'];

/** What the system shows without the app: the gallery's names, and a widget that has no data yet. */
export function widgetTexts(language: Language): Record<string, string> {
  const file = join(__dirname, `../src/i18n/catalogues/${language}/widgets.json`);
  const { widgets } = JSON.parse(readFileSync(file, 'utf8')) as typeof english;
  return Object.fromEntries([
    ['widget_open_app', widgets.openApp],
    ...WIDGET_KINDS.flatMap((kind) => [
      [`widget_${kind}_name`, widgets.name[kind]],
      [`widget_${kind}_about`, widgets.about[kind]],
    ]),
  ]);
}

export function writeGenerated(file: string, content: string) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}
