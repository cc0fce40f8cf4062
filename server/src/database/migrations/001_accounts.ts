import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const optionalOwner = (column: ColumnDefinitionBuilder) => column.references('users.id').onDelete('cascade');
const owner = (column: ColumnDefinitionBuilder) => optionalOwner(column).notNull();

type Schema = Kysely<unknown>['schema'];

const createIndex = (schema: Schema, table: string, ...columns: string[]) =>
  schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();

const ownedTable = (schema: Schema, table: string, key = ['id']) =>
  schema
    .createTable(table)
    .addColumn('id', 'text', required)
    .addColumn('user_id', 'text', owner)
    .addPrimaryKeyConstraint(`${table}_key`, key as never[]);

async function createSignInTables(schema: Schema) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('disclaimer_accepted_at', 'text', required)
    .addColumn('tier_expires_at', 'text')
    .addColumn('health_data_granted', 'integer', required)
    .addColumn('consent_granted_at', 'text')
    .addColumn('consent_withdrawn_at', 'text')
    .addColumn('revision', 'integer', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', owner)
    .addColumn('created_at', 'text', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await createIndex(schema, 'sessions', 'user_id');

  await schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', primaryKey)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();

  await ownedTable(schema, 'passkeys')
    .addColumn('public_key', 'text', required)
    // An unsigned 32-bit number, which PostgreSQL's integer cannot hold.
    .addColumn('sign_count', 'text', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await createIndex(schema, 'passkeys', 'user_id');

  await schema
    .createTable('passkey_challenges')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', optionalOwner)
    .addColumn('challenge', 'text', required)
    .addColumn('expires_at', 'text', required)
    .execute();
}

async function createFamilyTables(schema: Schema) {
  await ownedTable(schema, 'profiles')
    .addColumn('position', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('updated_at', 'text', required)
    .addColumn('sealed_member', 'text', required)
    .addColumn('sealed_health', 'text')
    .execute();
  await createIndex(schema, 'profiles', 'user_id', 'position');

  await ownedTable(schema, 'scans')
    .addColumn('revision', 'integer', required)
    .addColumn('product_key', 'text', required)
    .addColumn('scanned_at', 'text', required)
    .addColumn('member_ids_json', 'text', required)
    .execute();
  await createIndex(schema, 'scans', 'user_id', 'revision', 'id');
  await createIndex(schema, 'scans', 'user_id', 'scanned_at', 'id');

  await ownedTable(schema, 'verdicts', ['user_id', 'id', 'profile_id'])
    .addColumn('profile_id', 'text', required)
    .addColumn('sealed_verdict', 'text', required)
    .execute();

  await ownedTable(schema, 'product_notes', ['user_id', 'id'])
    .addColumn('revision', 'integer', required)
    .addColumn('sealed_label', 'text')
    .addColumn('sealed_analysis', 'text')
    .execute();
  await createIndex(schema, 'product_notes', 'user_id', 'revision', 'id');

  await ownedTable(schema, 'journal_entries')
    .addColumn('revision', 'integer', required)
    .addColumn('scan_id', 'text', required)
    .addColumn('product_key', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('bought_on', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('member_ids_json', 'text', required)
    .addColumn('sealed_details', 'text', required)
    .addColumn('sealed_known_conflict_ids', 'text')
    .execute();
  await createIndex(schema, 'journal_entries', 'user_id', 'revision', 'id');
  await createIndex(schema, 'journal_entries', 'user_id', 'bought_on', 'created_at', 'id');

  await ownedTable(schema, 'data_reports')
    .addColumn('scan_id', 'text', required)
    .addColumn('product_key', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('sealed_note', 'text', required)
    .execute();
  await createIndex(schema, 'data_reports', 'user_id');

  await ownedTable(schema, 'deletions', ['user_id', 'from_table', 'id'])
    .addColumn('from_table', 'text', required)
    .addColumn('revision', 'integer', required)
    .execute();
  await createIndex(schema, 'deletions', 'user_id', 'from_table', 'revision', 'id');

  await ownedTable(schema, 'applied_changes', ['user_id', 'id']).execute();
}

async function createServiceTables(schema: Schema) {
  await ownedTable(schema, 'receipts').execute();
  await createIndex(schema, 'receipts', 'user_id');

  await ownedTable(schema, 'sandbox_purchases')
    .addColumn('offer_id', 'text', required)
    .addColumn('expires_at', 'text', required)
    .execute();

  await schema
    .createTable('limiter_uses')
    .addColumn('subject', 'text', required)
    .addColumn('limiter', 'text', required)
    .addColumn('user_id', 'text', optionalOwner)
    .addColumn('uses_json', 'text', required)
    .addColumn('expires_at', 'text', required)
    .addPrimaryKeyConstraint('limiter_uses_key', ['subject', 'limiter'])
    .execute();

  await schema.createTable('encryption_keys').addColumn('id', 'text', primaryKey).execute();
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await createSignInTables(schema);
  await createFamilyTables(schema);
  await createServiceTables(schema);
}
