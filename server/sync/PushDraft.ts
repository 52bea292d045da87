import { isVehicleTombstone } from '@/domain/records/envelope';
import { parentIdOf } from '@/domain/sync/belonging';

import type { ServerDb } from '../database';
import { discardedVersions } from './discarded';
import type { StoredEnvelope } from './mergeWrite';

/** The records that a push reaches, as they will stand after it. Nothing is written until all is decided. */
export class PushDraft {
  readonly changed = new Map<string, StoredEnvelope>();
  private readonly stored = new Map<string, { envelope: StoredEnvelope; bytes: number } | null>();
  private readonly discarded = new Map<string, StoredEnvelope>();
  private readonly texts = new Map<StoredEnvelope, string>();

  constructor(
    private readonly tx: ServerDb,
    private readonly userId: string,
  ) {}

  get(id: string | null) {
    return this.changed.get(id ?? '') ?? this.before(id ?? '')?.envelope;
  }

  before(id: string) {
    return this.stored.get(id);
  }

  /** As it is both stored and answered. */
  textOf(version: StoredEnvelope) {
    const text = this.texts.get(version) ?? JSON.stringify(version);
    this.texts.set(version, text);
    return text;
  }

  /** A deleted record as it last was, if that is still known. */
  lastLive(id: string) {
    const before = this.before(id)?.envelope;
    return before?.data ? before : this.discarded.get(id);
  }

  parentIdOf(version: StoredEnvelope) {
    return parentIdOf(version.data ? version : (this.lastLive(version.id) ?? version));
  }

  /** The tombstone that stands for this version, if its vehicle is deleted. */
  erasedBy({ vehicleId }: StoredEnvelope) {
    const vehicle = this.get(vehicleId);
    return vehicle && isVehicleTombstone(vehicle) ? vehicle : undefined;
  }

  async load(ids: (string | null)[]) {
    const wanted = [...new Set(ids)].filter((id): id is string => id !== null && !this.stored.has(id));
    for (const id of wanted) this.stored.set(id, null);
    await this.read('id', wanted);
  }

  /** Answers the ids of the stored records that belong to these. */
  loadChildren(parentIds: string[]) {
    return this.read('parent_id', parentIds);
  }

  private async read(column: 'id' | 'parent_id', ids: string[]) {
    if (ids.length === 0) return [];
    const { tx, userId } = this;
    const rows = await tx
      .selectFrom('records')
      .select(['id', 'bytes', 'envelope'])
      .where('user_id', '=', userId)
      .where(column, 'in', ids)
      .execute();
    for (const { id, bytes, envelope } of rows)
      this.stored.set(id, { bytes, envelope: JSON.parse(envelope) as StoredEnvelope });
    const found = rows.map(({ id }) => id);
    const deleted = found.filter((id) => !this.before(id)?.envelope.data);
    for (const version of await discardedVersions(tx, userId, deleted)) this.discarded.set(version.id, version);
    return found;
  }
}
