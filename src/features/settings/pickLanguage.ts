import { askChoice } from '@/components/overlay/ask';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { attempt } from '@/providers/attempt';
import { appStore } from '@/store/appStore';
import { changeSettings } from '@/store/savedSlices';
import { currentFormat } from '@/store/selectors';

export async function pickLanguage() {
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  const picked = await askChoice(currentFormat().t('settings.language'), options, {
    value: appStore.getState().settings.language,
  });
  if (picked) await attempt(() => changeSettings({ language: picked.value }));
}
