import { deleteEntry } from '@/db/commands/recentlyDeleted';
import type { RecordKind } from '@/domain/records/schemas';

import { DeleteButton } from './DeleteButton';

type Props = { entry: { kind: Exclude<RecordKind, 'vehicle'>; id: string }; form: { release: () => void } };

export function DeleteEntryButton({ entry: { kind, id }, form }: Props) {
  return <DeleteButton remove={(tx) => deleteEntry(tx, kind, id)} form={form} />;
}
