import { tryAction } from '@/components/actions/tryAction';
import { askChoice } from '@/components/overlay/askChoice';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { appStore } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';

export async function pickLanguage() {
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  const picked = await askChoice(currentFormat().t('settings.language'), options, {
    value: appStore.getState().settings.language,
  });
  if (picked) await tryAction(() => changeSettings({ language: picked.value }));
}
