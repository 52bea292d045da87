import { useState } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { ChipWrap } from '@/components/controls/ChipWrap';
import { FilterChip } from '@/components/controls/FilterChip';
import { IconButton } from '@/components/controls/IconButton';
import { PillChip } from '@/components/controls/PillChip';
import { SearchBox } from '@/components/controls/SearchBox';
import { AppText } from '@/components/display/AppText';
import { showToastMessage } from '@/components/overlay/toast';
import { usePalette } from '@/components/theme/useScheme';
import { GARAGE_SERVICES } from '@/domain/garages/garages';
import { useFormat } from '@/store/selectors';

import type { GarageSearch } from '../useGarageSearch';

export function SearchControls({ search }: { search: GarageSearch }) {
  const { t } = useFormat();
  const palette = usePalette();
  const [typed, setTyped] = useState('');
  const { criteria, change } = search;
  const text = typed.trim();

  function type(value: string) {
    setTyped(value);
    if (!value && criteria.q) change({ q: undefined, by: undefined });
  }

  function submit() {
    Keyboard.dismiss();
    change({ q: text || undefined, by: undefined });
  }

  async function centreOnDevice() {
    if (!(await search.locate())) return showToastMessage(t('garages.noLocation'));
    setTyped('');
    change({ q: undefined, by: undefined, area: undefined });
  }

  return (
    <View className="border-b border-line bg-surface pb-1 pl-4 pr-1 pt-3">
      <View className="flex-row items-center gap-1">
        <SearchBox label={t('garages.search')} value={typed} onChange={type} onSubmit={submit} />
        {text && text !== criteria.q ? (
          <IconButton icon="arrow-forward" tone="accent" label={t('common.search')} onPress={submit} />
        ) : (
          <IconButton icon="locate-outline" tone="accent" label={t('garages.locate')} onPress={centreOnDevice} />
        )}
      </View>
      <ChipWrap className="justify-between pr-3 pt-1">
        <View aria-live="polite" className="max-w-full flex-row items-center gap-2">
          <AppText size="small" weight="strong" className="shrink">
            {search.caption}
          </AppText>
          {search.isLoading && <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />}
        </View>
        <FilterChip
          label={t('garages.servicesTitle')}
          allLabel={t('garages.allServices')}
          options={GARAGE_SERVICES.map((value) => ({ value, label: t(`garages.services.${value}`) }))}
          value={criteria.service ?? null}
          onChange={(service) => change({ service: service ?? undefined })}
        />
      </ChipWrap>
      {search.isCitySearch && (
        <PillChip className="self-start" label={t('garages.byName')} onPress={() => change({ by: 'name' })} />
      )}
    </View>
  );
}
