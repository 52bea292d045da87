import { type Day, dayOf } from '@/domain/measures/calendar';
import { isVehicleTombstone, LOWEST_STAMP, owningVehicleId } from '@/domain/records/envelope';
import { Refusal } from '@/domain/records/refusal';
import { type DataOf, type RecordInput, type RecordKind, recordSchemas } from '@/domain/records/schemas';
import { parentIdOf } from '@/domain/sync/belonging';
import { withMendedText } from '@/domain/sync/mendedText';
import type { SyncedEnvelope } from '@/domain/sync/syncProtocol';

import type { Db } from './connection';
import { settleDerived, Touched } from './derive';
import { serverClockOffset } from './deviceState';
import { guardWrite } from './guards';
import { rowsById, type VersionRow, versionsById } from './rows';
import type { OutboxState } from './schema';
import { type LocalEnvelope, storeEnvelopes } from './storeEnvelopes';
import { noteArriving } from './syncState';

/** Only a user's writes meet the gates: sync, the merge at sign-in and a restore never refuse a record. */
export type Origin = 'user' | 'sync' | 'restore';

export type ClockAndIds = { now: () => number; newId: () => string };

type Draft = Omit<SyncedEnvelope, 'updatedAt' | 'writeId'>;

function validData<K extends RecordKind>(kind: K, record: RecordInput<K>) {
  const parsed = recordSchemas[kind].safeParse(withMendedText(record));
  if (!parsed.success) throw new Refusal({ code: 'invalid' }, { cause: parsed.error });
  return parsed.data as DataOf<K>;
}

const draftOf = <K extends RecordKind>(kind: K, record: { id: string }, data: DataOf<K> | null): Draft => ({
  id: record.id,
  kind,
  vehicleId: owningVehicleId(kind, record.id, record),
  data,
});

const validDrafts = <K extends RecordKind>(kind: K, records: RecordInput<K>[]) =>
  records.map((record) => draftOf(kind, record, validData(kind, record)));

const ownerIds = (drafts: Draft[]) =>
  [...new Set(drafts.map(({ vehicleId }) => vehicleId))].filter((id) => id !== null);

export class Transaction {
  readonly now: number;
  readonly today: Day;
  readonly newId: () => string;

  readonly touched = new Touched();
  /** These take records even if they start out archived. */
  readonly addedVehicles = new Set<string>();
  hasStored = false;
  /** Whether something was deleted for good, so that its traces must be overwritten. */
  hasErased = false;
  /** Lets a command see records as they were. */
  beforeWrite?: (kind: RecordKind, ids: string[]) => Promise<void>;

  constructor(
    readonly db: Db,
    readonly origin: Origin,
    clockAndIds: ClockAndIds,
  ) {
    this.now = clockAndIds.now();
    this.today = dayOf(this.now);
    this.newId = clockAndIds.newId;
  }

  /** Adds or replaces records. Derived columns on them are ignored. */
  async put<K extends RecordKind>(kind: K, records: RecordInput<K>[]) {
    await this.stamp(validDrafts(kind, records));
  }

  /** As `put` for one record. Returns the version that it had, if any. */
  async replace<K extends RecordKind>(kind: K, record: RecordInput<K>) {
    return (await this.stamp(validDrafts(kind, [record])))?.get(record.id);
  }

  /** As `put`, for records that another device may import too: a new one yields to whatever the account has. */
  async putImported<K extends RecordKind>(kind: K, records: RecordInput<K>[]) {
    await this.stamp(validDrafts(kind, records), LOWEST_STAMP);
    if (kind === 'vehicle')
      await noteArriving(
        this.db,
        records.map(({ id }) => id).filter((id) => this.addedVehicles.has(id)),
      );
  }

  /** Adds a record that another device may generate too. One that was edited or deleted since stays so. */
  async generate<K extends RecordKind>(kind: K, record: RecordInput<K>) {
    if ((await versionsById(this.db, [record.id])).size > 0) return;
    const draft = draftOf(kind, record, validData(kind, record));
    await this.store([{ ...draft, updatedAt: LOWEST_STAMP, writeId: this.newId() }], 'queued');
  }

  async remove(kind: RecordKind, ids: string[]) {
    if (ids.length === 0) return;
    const rows = await rowsById(this.db, kind, ids);
    const parentId = (data: DataOf<RecordKind>) => parentIdOf({ kind, data }) ?? '';
    const parents = await versionsById(this.db, rows.map(parentId));
    await this.stamp(
      rows.map((row) => ({ ...draftOf(kind, row, null), withParent: parents.get(parentId(row))?.deleted })),
    );
  }

  /** Also keeps a record that doesn't exist yet from being generated. */
  async putTombstones(kind: RecordKind, records: { id: string; vehicleId?: string }[]) {
    await this.stamp(records.map((record) => draftOf(kind, record, null)));
  }

  /** Stores versions as they are stamped; the caller has decided that they win. `known` may bring their vehicles' versions. */
  async store(envelopes: LocalEnvelope[], outbox: OutboxState | null, known?: Map<string, VersionRow>) {
    if (envelopes[0])
      await this.beforeWrite?.(
        envelopes[0].kind,
        envelopes.map(({ id }) => id),
      );
    this.hasStored ||= envelopes.length > 0;
    this.hasErased ||= envelopes.some(isVehicleTombstone);
    const erasedRenters = envelopes
      .filter(({ data }) => data && 'erasedOn' in data && data.erasedOn)
      .map(({ id }) => id);
    if (erasedRenters.length > 0)
      this.hasErased ||= (await rowsById(this.db, 'contract', erasedRenters)).some(({ erasedOn }) => !erasedOn);
    const owners = known ?? (await versionsById(this.db, ownerIds(envelopes)));
    const kept = envelopes.filter(
      (envelope) => isVehicleTombstone(envelope) || !owners.get(envelope.vehicleId ?? '')?.deleted,
    );
    await storeEnvelopes(this.db, kept, outbox, this.touched);
  }

  /** Brings everything derived up to date. Runs before the commit; call it sooner to read the results. */
  settle() {
    return settleDerived(this.db, this.touched, this.today);
  }

  private async stamp(drafts: Draft[], firstStamp?: number) {
    if (drafts.length === 0) return null;
    if (this.origin === 'user') await guardWrite(this, drafts);
    const serverNow = this.now + ((await serverClockOffset.read(this.db)) ?? 0);
    const before = await versionsById(this.db, [...ownerIds(drafts), ...drafts.map(({ id }) => id)]);
    const writeId = this.newId();
    const stamped = drafts.map((draft) => {
      const former = before.get(draft.id);
      const updatedAt = (former ? null : firstStamp) ?? Math.max(serverNow, (former?.updatedAt ?? LOWEST_STAMP) + 1);
      return Object.assign(draft, { writeId, writtenAt: this.now, updatedAt, isNew: !former });
    });
    await this.store(stamped, 'queued', before);
    return before;
  }
}
