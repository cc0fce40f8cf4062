type DriverError = Error & { code?: unknown };

// Socket errors; PostgreSQL's classes for connections, resources and shutdown; SQLite's for locks and the disk.
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|ENOENT|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|55000|57P|SQLITE_(BUSY|FULL|IOERR))/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Whether a query failed because the database is away, so that trying again later may work. */
export const isOutage = (error: DriverError): boolean =>
  OUTAGE_CODE.test(String(error.code)) || OUTAGE_MESSAGE.test(error.message);

/** Whether a row was refused because its account was deleted meanwhile. Every foreign key points at `users`. */
export const isOrphan = ({ code }: DriverError): boolean => code === '23503' || code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
