import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { OwnedRow } from '../database/tables';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Values are padded to a multiple of this, so that a length does not tell "no allergies" from "peanut". */
const PADDING_BYTES = 256;

export type SealedColumn = `sealed_${string}`;

export interface Keys {
  current: Buffer;
  previous?: Buffer;
}

/** Encrypts JSON values. A value opens only in the column and row that it was sealed for. */
export interface Sealer {
  /** Every value that `seal` gives starts with this and a dot. */
  keyId: string;
  seal: (row: OwnedRow, column: SealedColumn, value: unknown) => string;
  /** Gives undefined for an empty column, and throws for a value that was altered or moved. */
  open: <Column extends SealedColumn>(row: OwnedRow & Record<Column, string | null>, column: Column) => unknown;
  /** A keyed hash, for a secret so short that a plain hash would give it away. */
  digest: (text: string) => string;
}

const derive = (key: Buffer, purpose: string) => createHmac('sha256', key).update(purpose).digest();

export const keyIdOf = (key: Buffer): string => derive(key, 'key id').toString('hex', 0, 6);

const placeOf = (row: OwnedRow, column: string) => Buffer.from(`${column}/${row.user_id}/${row.id}`);

function padded(json: string): Buffer {
  const bytes = Buffer.alloc(Math.ceil(Buffer.byteLength(json) / PADDING_BYTES) * PADDING_BYTES, ' ');
  bytes.write(json);
  return bytes;
}

export function createSealer({ current, previous = current }: Keys): Sealer {
  const keyId = keyIdOf(current);
  const sealingKey = derive(current, 'seal');
  const digestKey = derive(current, 'digest');
  const openingKeys = new Map([current, previous].map((key) => [keyIdOf(key), derive(key, 'seal')]));

  return {
    keyId,

    seal(row, column, value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(placeOf(row, column));
      const parts = [nonce, cipher.update(padded(JSON.stringify(value))), cipher.final(), cipher.getAuthTag()];
      return `${keyId}.${Buffer.concat(parts).toString('base64')}`;
    },

    open(row, column) {
      const sealed = row[column] as string | null;
      if (sealed === null) return undefined;
      const [id = '', body = ''] = sealed.split('.');
      const key = openingKeys.get(id);
      if (!key) throw new Error(`${column} is sealed with the key ${id}, which this server does not have.`);

      const bytes = Buffer.from(body, 'base64');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES })
        .setAAD(placeOf(row, column))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      const json = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return JSON.parse(json.toString()) as unknown;
    },

    digest: (text) => createHmac('sha256', digestKey).update(text).digest('hex'),
  };
}
