import { router } from 'expo-router';

import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import { askYesNo } from '@/components/overlay/askYesNo';
import { setCurrency } from '@/db/commands/vehicles';
import { CURRENCIES } from '@/domain/measures/currencies';
import { toMetres } from '@/domain/measures/units';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/records/vocabulary';
import { AccountRows } from '@/features/account/deferred';
import { PermissionNotice } from '@/features/alerts';
import { usePlanText } from '@/features/premium';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat, useSettings } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';
import { type Preferences, THEMES } from '@/store/settings/settingsSlice';

import { ChoiceRow } from '../components/ChoiceRow';
import { pickLanguage } from '../pickLanguage';

const LEAD_DAYS = [0, 1, 3, 7, 14, 21, 30, 60];
const LEAD_DISTANCES = [0, 100, 200, 300, 500, 1000, 1500, 2000];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function PreferencesScreen() {
  const format = useFormat();
  const { t, currency } = format;
  const settings = useSettings();
  const plan = usePlanText();
  const unit = settings.distanceUnit;

  const setting = <Name extends keyof Preferences>(
    name: Name,
    values: readonly Preferences[Name][],
    labelOf: (value: Preferences[Name]) => string,
  ) => ({
    options: values.map((value) => ({ value, label: labelOf(value) })),
    value: settings[name],
    onChange: (value: Preferences[Name]) => changeSettings({ [name]: value }),
  });
  async function changeCurrency(code: string) {
    const question = {
      title: t('settings.currencyTitle', { code }),
      text: t('settings.currencyText', { from: currency, code }),
      yes: t('settings.changeCurrency'),
    };
    if (await askYesNo(question)) await writeLog((tx) => setCurrency(tx, code));
  }

  return (
    <Page title={t('settings.title')}>
      <ScrollArea>
        <LinkRow label={t('settings.plan')} value={plan.text} onPress={() => router.navigate('/premium')} />
        <LinkRow label={t('settings.language')} value={LANGUAGE_NAMES[settings.language]} onPress={pickLanguage} />
        <ChoiceRow
          label={t('settings.theme.label')}
          {...setting('theme', THEMES, (value) => t(`settings.theme.${value}`))}
        />
        <LinkRow label={t('settings.widgets')} onPress={() => router.navigate('/widgets')} />
        <SectionDivider />
        <SectionHeading title={t('settings.units')} />
        <ChoiceRow
          label={t('settings.distance.label')}
          {...setting('distanceUnit', DISTANCE_UNITS, (value) => t(`settings.distance.${value}`))}
        />
        <ChoiceRow
          label={t('settings.volume.label')}
          {...setting('volumeUnit', VOLUME_UNITS, (value) => t(`settings.volume.${value}`))}
        />
        <ChoiceRow
          label={t('settings.economy.label')}
          {...setting('economyUnit', ECONOMY_UNITS, (value) => t(`settings.economy.${value}`))}
        />
        <ChoiceRow
          label={t('settings.currency')}
          options={[...new Set([currency, ...CURRENCIES])].map((value) => ({ value, label: value }))}
          value={currency}
          onChange={changeCurrency}
        />
        <SectionDivider />
        <SectionHeading title={t('settings.notifications')} />
        <PermissionNotice />
        <ChoiceRow
          label={t('settings.alertHour')}
          {...setting('alertHour', HOURS, (hour) => format.clockTime(`${String(hour).padStart(2, '0')}:00`))}
        />
        <ChoiceRow
          label={t('reminder.leadDays')}
          {...setting('leadDays', LEAD_DAYS, (count) => t('reminder.days', { count }))}
        />
        <ChoiceRow
          label={t('reminder.leadDistance')}
          options={LEAD_DISTANCES.map((value) => ({ value, label: format.distance(toMetres(value, unit), unit) }))}
          value={settings.leadDistance[unit]}
          onChange={(value) => changeSettings({ leadDistance: { ...settings.leadDistance, [unit]: value } })}
        />
        <Footnote>{t('settings.leadHint')}</Footnote>
        <SectionDivider />
        <SectionHeading title={t('settings.data')} />
        <LinkRow label={t('settings.export')} onPress={() => router.navigate('/export')} />
        <LinkRow label={t('settings.lessor')} onPress={() => router.navigate('/rentals/lessor')} />
        <LinkRow label={t('settings.myData')} onPress={() => router.navigate('/my-data')} />
        <LinkRow label={t('privacy.title')} onPress={() => router.navigate('/privacy')} />
        <AccountRows />
      </ScrollArea>
    </Page>
  );
}
