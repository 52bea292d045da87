import type { PremiumNeed } from '../account/plan';
import type { LinkedExpense } from '../costs/linkedExpense';
import type { RefusalReason } from './refusal';
import type { DataOf, RecordKind, RecordOf } from './schemas';

/** All that the write path, search, Recently deleted  and sync need to know about a kind of record. */
export type KindTraits<K extends RecordKind> = {
  /** The field that names the record that this one is deleted, put back and moved with. */
  parent: (keyof DataOf<K> & string) | null;
  /** The attachments that it names. Others may name it as their owner. */
  fileIds: ((data: DataOf<K>) => (string | null)[]) | null;
  /** The texts that search finds it by. Its table has a `search` column. */
  searchText: ((data: DataOf<K>) => string[]) | null;
  /** The plan that a user's writes need. */
  gate: PremiumNeed | null;
  /** Whether it carries an odometer reading. Its table has a `marked` column, and is in the `odometerLog` view. */
  isReading: boolean;

  /** The expenses that stand for its cost. */
  linkedExpenses: ((record: RecordOf<K>) => LinkedExpense[]) | null;
  /** Why a user can't save it. Sync and a restore take it anyway. */
  fault: ((data: DataOf<K>) => RefusalReason | null) | null;
};

export type TraitTable = { [K in RecordKind]: KindTraits<K> };
