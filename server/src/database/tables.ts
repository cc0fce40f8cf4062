import type { Language } from '@scanner/core/model';
import type { Kysely } from 'kysely';
import type { ProductTables } from '../products/tables';
import type { ReportTables } from '../reports/tables';

// Both databases share these shapes: ids and ISO times are text, and a boolean is 0 or 1.
//
// The export, account deletion and the key change find their work by three conventions:
// - A table of one account's rows has `user_id`, which references `users` and cascades.
// - A column named `sealed_…` holds a value sealed to that row's `user_id` and `id`.
// - A column named `…_json` holds JSON, and one named `…_hash` is never exported.

export interface OwnedRow {
  id: string;
  user_id: string;
}

/** A row that devices fetch when it changes. */
export interface SyncedRow extends OwnedRow {
  revision: number;
}

export interface UserRow {
  id: string;
  email: string;
  created_at: string;
  locale: Language;
  disclaimer_accepted_at: string;
  /** Premium lasts until then. */
  tier_expires_at: string | null;
  health_data_granted: number;
  consent_granted_at: string | null;
  consent_withdrawn_at: string | null;
  revision: number;
  /** The row of `applied_changes` that took `revision`. */
  last_change_id: string | null;
}

export interface ProfileRow extends OwnedRow {
  /** The account's revision when the member was added, which orders the family. */
  position: number;
  version: number;
  updated_at: string;
  sealed_member: string;
  sealed_health: string | null;
}

export interface ScanRow extends SyncedRow {
  product_key: string;
  scanned_at: string;
  member_ids_json: string;
}

/** `id` is the scan's. */
interface VerdictRow extends OwnedRow {
  profile_id: string;
  sealed_verdict: string;
}

/** `id` is the product key. */
export interface ProductNotesRow extends SyncedRow {
  sealed_label: string | null;
  sealed_analysis: string | null;
}

export interface JournalEntryRow extends SyncedRow {
  scan_id: string;
  product_key: string;
  quantity: number;
  bought_on: string;
  created_at: string;
  member_ids_json: string;
  sealed_details: string;
  sealed_known_conflict_ids: string | null;
}

export interface DataReportRow extends OwnedRow {
  scan_id: string;
  product_key: string;
  status: 'open' | 'reviewed';
  created_at: string;
  sealed_note: string;
}

export type DeletableTable = 'profiles' | 'scans' | 'journal_entries';

export interface Tables extends ProductTables, ReportTables {
  users: UserRow;
  sessions: { token_hash: string; user_id: string; created_at: string; expires_at: string };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: string };
  passkeys: OwnedRow & { public_key: string; sign_count: string; created_at: string };
  /** `user_id` is set for a registration. */
  passkey_challenges: { id: string; user_id: string | null; challenge: string; expires_at: string };
  profiles: ProfileRow;
  scans: ScanRow;
  verdicts: VerdictRow;
  product_notes: ProductNotesRow;
  journal_entries: JournalEntryRow;
  data_reports: DataReportRow;
  deletions: SyncedRow & { from_table: DeletableTable };
  /** Every write to an account. `id` is its idempotency key, if it had one. */
  applied_changes: OwnedRow;
  /** `id` is the store's own id of a subscription. */
  receipts: OwnedRow;
  sandbox_purchases: OwnedRow & { offer_id: string; expires_at: string };
  limiter_uses: { limiter: string; subject: string; user_id: string | null; uses_json: string; expires_at: string };
  /** The keys that sealed values may still need. */
  encryption_keys: { id: string };
}

export type Db = Kysely<Tables>;
