import type { Generated, Migration } from 'kysely';

import { createAccountTables } from './migrations/firstAccounts';
import { extendAccountTables } from './migrations/secondAccounts';

type OfUser = { user_id: string };

export type AccountTables = {
  users: {
    id: string;
    /** `password:EMAIL`, `apple:SUBJECT` or `google:SUBJECT`, so that no two kinds of account can meet. */
    login: string;
    password_hash: string | null;
    email_confirmed_at: number | null;
    apple_token: string | null;
    seq: Generated<number>;
    checkpoint: string | null;
    record_bytes: Generated<number>;
  };
  sessions: OfUser & { id: string; generation: number; expires_at: number };
  attempts: OfUser & { action: string; made: number; expires_at: number };
  reset_codes: OfUser & { code_hash: string; expires_at: number };
  email_codes: OfUser & { email: string; code_hash: string; expires_at: number };
  /** Where the owner has signed in from. */
  known_addresses: OfUser & { address_hash: string; seen_at: number };
  used_nonces: { hash: string; expires_at: number };
  records: OfUser & {
    id: string;
    vehicle_id: string | null;
    /** The record that it belongs to. A tombstone keeps it. */
    parent_id: string | null;
    /** How often it has changed its vehicle. */
    moves: Generated<number>;
    seq: number;
    bytes: number;
    envelope: string;
  };
  /** The last version of a deleted record, for an edit that wins over the delete. */
  discarded_records: OfUser & { id: string; discarded_at: number; envelope: string };
  checkpoints: OfUser & { id: string; seq: number };
  clamped_writes: OfUser & { write_id: string; record_id: string; stamp: number };
  files: OfUser & { id: string; vehicle_id: string; bytes: number; discarded_at: number | null };
  /** Deleting a file only lets go of its content, which the eraser then overwrites a part at a time. */
  file_contents: { id: string; user_id: string | null; file_id: string | null };
  file_parts: { content_id: string; part: number; content: Buffer };
  deleted_users: { id_hash: string };
  secrets: { name: string; value: string };
};

export const accountMigrations: Record<string, Migration> = {
  'accounts-001': { up: createAccountTables },
  'accounts-002': { up: extendAccountTables },
};
