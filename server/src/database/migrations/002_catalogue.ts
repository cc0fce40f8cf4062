import { sql, SqliteAdapter, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('catalogue_products')
    .addColumn('barcode', 'text', (column) => column.primaryKey())
    .addColumn('record', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('catalogue_shelves')
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('country', 'text', (column) => column.notNull())
    .addColumn('position', 'integer', (column) => column.notNull())
    .addColumn('barcode', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('catalogue_shelves_key', ['kind', 'country', 'position', 'barcode'])
    // The key is the whole row, which SQLite would otherwise store twice.
    .$call((table) => (db.getExecutor().adapter instanceof SqliteAdapter ? table.modifyEnd(sql`without rowid`) : table))
    .execute();

  await db.schema
    .createTable('provider_questions')
    .addColumn('question', 'text', (column) => column.primaryKey())
    .addColumn('state', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'text', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('provider_questions_expiry').on('provider_questions').column('expires_at').execute();

  await db.schema
    .createTable('catalogue_lock')
    .addColumn('taken_at', 'text', (column) => column.notNull())
    .execute();
  await sql`insert into catalogue_lock (taken_at) values ('')`.execute(db);
}
