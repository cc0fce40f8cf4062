import type { Page, PageQuery } from '@scanner/core/api';
import { sql, type Kysely } from 'kysely';
import { z } from 'zod';
import { readUser } from '../account/users';
import type { Db, SyncedRow, Tables } from '../database/tables';
import { ApiError } from '../errors';

type PagedTable = 'scans' | 'journal_entries' | 'product_notes';

interface Listing<Table extends PagedTable> {
  table: Table;
  /** The text columns that order the table by age, with an index on them. The id breaks ties. */
  ageColumns: (keyof Tables[Table] & string)[];
  /** Keeps to rows whose first age column lies in this range, ends included. */
  range?: [from: string, to: string];
}

export type RowPage<Row> = Omit<Page<never>, 'items' | 'products'> & { rows: Row[] };

const positionText = z.string().regex(/^[\w:.+-]+$/);
const changePosition = z.tuple([z.coerce.number().pipe(z.int32()), positionText]);

const toCursor = (position: unknown[]) => Buffer.from(position.join(' ')).toString('base64url');

function fromCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  const position = schema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (position.success) return position.data;
  throw new ApiError('invalid_input', { message: 'cursor: Pass `next` from the page before, with the same query.' });
}

const beyond = (columns: string[], direction: '<' | '>', position: unknown[]) =>
  sql<boolean>`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(direction)} (${sql.join(position)})`;

const rowsOf = (db: Db, table: PagedTable | 'deletions', userId: string) =>
  (db as unknown as Kysely<Record<string, SyncedRow>>).selectFrom(table).selectAll().where('user_id', '=', userId);

async function newestFirst<Table extends PagedTable>(
  db: Db,
  userId: string,
  { table, ageColumns, range }: Listing<Table>,
  { limit, cursor }: PageQuery,
) {
  const columns = [...ageColumns, 'id' as const];
  let query = rowsOf(db, table, userId).limit(limit + 1);
  for (const column of columns) query = query.orderBy(sql.ref(column), 'desc');
  if (range) query = query.where(sql<boolean>`${sql.ref(columns[0]!)} between ${range[0]} and ${range[1]}`);
  if (cursor)
    query = query.where(beyond(columns, '<', fromCursor(cursor, positionText.array().length(columns.length))));

  const rows = (await query.execute()) as Tables[Table][];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), next: last ? toCursor(columns.map((column) => last[column])) : null };
}

/** One revision can cover many rows, so a page may end inside it, and a position is a revision and an id. */
async function changesUpTo(revision: number, db: Db, userId: string, table: PagedTable, query: PageQuery) {
  const { since = 0, limit, cursor } = query;
  const after = cursor
    ? beyond(['revision', 'id'], '>', fromCursor(cursor, changePosition))
    : sql<boolean>`revision > ${Math.min(since, revision)}`;
  const changesIn = (source: PagedTable | 'deletions') =>
    rowsOf(db, source, userId)
      .where(after)
      .where('revision', '<=', revision)
      .orderBy('revision')
      .orderBy('id')
      .limit(limit + 1);

  const written = await changesIn(table).execute();
  const deleted = new Set(await changesIn('deletions').where(sql.ref('from_table'), '=', table).execute());
  // The sort is stable, and a deletion has a revision to itself, so ties keep the database's order.
  const changes = [...written, ...deleted].sort((a, b) => a.revision - b.revision);
  const [last, following] = changes.slice(limit - 1);
  const page = changes.slice(0, limit);

  return {
    rows: page.filter((change) => !deleted.has(change)),
    deletedIds: page.filter((change) => deleted.has(change)).map(({ id }) => id),
    next: last && following ? toCursor([last.revision, last.id]) : null,
    revision: following ? following.revision - 1 : revision,
  };
}

/** One page of an account's rows, as `pageQuerySchema` describes. Its cost does not grow with the account. */
export async function readPage<Table extends PagedTable>(
  db: Db,
  userId: string,
  listing: Listing<Table>,
  query: PageQuery,
): Promise<RowPage<Tables[Table]>> {
  // Read first: every write up to this revision is complete, and any later one is left for the next call.
  const { revision } = await readUser(db, userId);
  if (query.since === undefined)
    return { ...(await newestFirst(db, userId, listing, query)), deletedIds: [], revision };
  return (await changesUpTo(revision, db, userId, listing.table, query)) as RowPage<Tables[Table]>;
}
