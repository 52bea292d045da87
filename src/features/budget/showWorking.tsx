import { FlatList } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { EntryRow } from '@/components/lists/EntryRow';
import { showOverlay } from '@/components/overlay/overlayStack';

import type { ExpectedLine } from './expectedLines';

export const showWorking = ({ title, method, steps }: ExpectedLine) =>
  showOverlay('sheet', title, () => (
    <FlatList
      tabIndex={0}
      data={steps()}
      ListHeaderComponent={<Footnote>{method}</Footnote>}
      renderItem={({ item }) => <EntryRow {...item} lined />}
    />
  ));
