import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('monthly_reports')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('sealed_report', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('monthly_reports_key', ['user_id', 'id'])
    .execute();
}
