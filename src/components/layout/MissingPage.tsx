import { useFormat } from '@/store/selectors';

import { ActionButton } from '../controls/ActionButton';
import { EmptyState } from '../display/EmptyState';
import { leaveScreen } from './leaveScreen';
import { Page } from './Page';

/** For a screen whose record is still loading (undefined) or doesn't exist (null). */
export function MissingPage({ record }: { record: null | undefined }) {
  const { t } = useFormat();
  return (
    <Page title={null}>
      {record === null && (
        <EmptyState icon="help-circle-outline" title={t('missing.title')} text={t('missing.text')}>
          <ActionButton look="tint" label={t('missing.leave')} onPress={leaveScreen} />
        </EmptyState>
      )}
    </Page>
  );
}
