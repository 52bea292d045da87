import { type Day, dayOf } from '@/domain/measures/calendar';
import { type Envelope, LOWEST_STAMP, owningVehicleId } from '@/domain/records/envelope';
import { type DataOf, type RecordKind, type RecordOf, recordSchemas } from '@/domain/records/kinds';
import { Refusal } from '@/domain/records/refusal';

import type { Db } from './connection';
import { settleDerived, Touched } from './derive';
import { serverClockOffset } from './deviceState';
import { guardWrite } from './guards';
import { rowsById, versionsById } from './rows';
import type { OutboxState } from './schema';
import { storeEnvelopes } from './storeEnvelopes';

/** Only a user's writes meet the gates: sync, the merge at sign-in and a restore never refuse a record. */
export type Origin = 'user' | 'sync' | 'restore';

export type ClockAndIds = { now: () => number; newId: () => string };

/** What a delete took, so that it can be put back. */
export type Removed = { [K in RecordKind]: { kind: K; records: RecordOf<K>[] } }[RecordKind];

type Draft = Omit<Envelope, 'updatedAt' | 'writeId'>;

function validData<K extends RecordKind>(kind: K, record: RecordOf<K>) {
  const parsed = recordSchemas[kind].safeParse(record);
  if (!parsed.success) throw new Refusal({ code: 'invalid' }, { cause: parsed.error });
  return parsed.data as DataOf<K>;
}

const draftOf = <K extends RecordKind>(kind: K, record: RecordOf<K>, data: DataOf<K> | null): Draft => ({
  id: record.id,
  kind,
  vehicleId: owningVehicleId(kind, record.id, record),
  data,
});

export class Transaction {
  readonly now: number;
  readonly today: Day;
  readonly newId: () => string;
  readonly kinds = new Set<RecordKind>();
  readonly touched = new Touched();
  /** These take records even if they start out archived. */
  readonly addedVehicles = new Set<string>();
  /** Whether screens should look again. Set it after changing something that only this device holds. */
  isVisible = false;

  constructor(
    readonly db: Db,
    readonly origin: Origin,
    surroundings: ClockAndIds,
  ) {
    this.now = surroundings.now();
    this.today = dayOf(this.now);
    this.newId = surroundings.newId;
  }

  /** Adds or replaces records. Derived columns on them are ignored. */
  put<K extends RecordKind>(kind: K, records: RecordOf<K>[]) {
    return this.stamp(records.map((record) => draftOf(kind, record, validData(kind, record))));
  }

  /** Adds a record that another device may generate too. One that was edited or deleted since stays so. */
  async generate<K extends RecordKind>(kind: K, record: RecordOf<K>) {
    if ((await versionsById(this.db, [record.id])).size > 0) return;
    const draft = draftOf(kind, record, validData(kind, record));
    await this.store([{ ...draft, updatedAt: LOWEST_STAMP, writeId: this.newId() }], 'queued');
  }

  async remove(kind: RecordKind, ids: string[]) {
    const records: RecordOf<RecordKind>[] = await rowsById(this.db, kind, ids);
    await this.stamp(records.map((record) => draftOf(kind, record, null)));
    return { kind, records } as Removed;
  }

  async putBack(removed: Removed[]) {
    for (const { kind, records } of removed) await this.put<RecordKind>(kind, records);
  }

  /** Stores versions as they are stamped; the caller has decided that they win. */
  async store(envelopes: Envelope[], outbox: OutboxState | null) {
    for (const { kind } of envelopes) this.kinds.add(kind);
    this.isVisible ||= envelopes.length > 0;
    await storeEnvelopes(this.db, envelopes, outbox, this.touched);
  }

  /** Brings everything derived up to date. Runs before the commit; call it sooner to read the results. */
  settle() {
    return settleDerived(this.db, this.touched, this.today);
  }

  private async stamp(drafts: Draft[]) {
    if (drafts.length === 0) return;
    if (this.origin === 'user') await guardWrite(this, drafts);
    const serverNow = this.now + ((await serverClockOffset.read(this.db)) ?? 0);
    const before = await versionsById(
      this.db,
      drafts.map((draft) => draft.id),
    );
    const writeId = this.newId();
    const stamped = drafts.map((draft) => ({
      ...draft,
      writeId,
      updatedAt: Math.max(serverNow, (before.get(draft.id)?.updatedAt ?? LOWEST_STAMP) + 1),
    }));
    await this.store(stamped, 'queued');
  }
}
