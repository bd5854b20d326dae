import {
  deriveDeleteToken,
  generateCode,
  generatePhotoId,
  hashSecret,
  PHOTO_ID_PATTERN,
} from '../identifiers';
import type { Renditions } from '../uploads/createRenditions';
import type { Database } from './Database';

export type KeyStatus =
  | { state: 'unused' }
  | { state: 'deleted' }
  | { state: 'stored'; id: string; code: string };

/**
 * Stores and deletes photos. The primary key of used_keys decides every race,
 * on any number of replicas: a photo is stored only by the statement that
 * inserts its key.
 */
export class PhotoWriter {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async getKeyStatus(idempotencyKey: string): Promise<KeyStatus> {
    const [row] = await this.database.query<
      { id: string; code: string } | { id: null; code: null }
    >({
      text: `SELECT id, code FROM used_keys LEFT JOIN photos USING (key_hash)
             WHERE key_hash = $1`,
      values: [hashSecret(idempotencyKey)],
    });
    if (!row) {
      return { state: 'unused' };
    }
    return row.id === null ? { state: 'deleted' } : { state: 'stored', ...row };
  }

  /** Stores nothing if idempotencyKey was already used. */
  async insertPhoto(
    idempotencyKey: string,
    renditions: Renditions,
  ): Promise<void> {
    await this.database.query({
      text: `WITH new_key AS (
               INSERT INTO used_keys VALUES ($1)
               ON CONFLICT DO NOTHING RETURNING key_hash
             )
             INSERT INTO photos
               (key_hash, delete_token_hash, id, code, width, height, photo, preview)
             SELECT key_hash, $2, $3, $4, $5, $6, $7, $8 FROM new_key`,
      values: [
        hashSecret(idempotencyKey),
        hashSecret(deriveDeleteToken(idempotencyKey)),
        generatePhotoId(),
        generateCode(),
        renditions.width,
        renditions.height,
        renditions.photo,
        renditions.preview,
      ],
    });
  }

  async deleteByKey(idempotencyKey: string): Promise<void> {
    const values = [hashSecret(idempotencyKey)];
    // The INSERT waits for an uncommitted upload with this key. The DELETE must
    // be a separate statement, because only a new snapshot sees that upload.
    await this.database.query({
      text: 'INSERT INTO used_keys VALUES ($1) ON CONFLICT DO NOTHING',
      values,
    });
    await this.database.query({
      text: 'DELETE FROM photos WHERE key_hash = $1',
      values,
    });
  }

  async deleteById(
    id: string,
    deleteToken: string,
  ): Promise<'deleted' | 'notFound' | 'wrongToken'> {
    if (!PHOTO_ID_PATTERN.test(id)) {
      return 'notFound';
    }
    const [row] = await this.database.query<{ isAuthorized: boolean }>({
      text: `WITH deletion AS (
               DELETE FROM photos WHERE id = $1 AND delete_token_hash = $2
             )
             SELECT delete_token_hash = $2 AS "isAuthorized"
             FROM photos WHERE id = $1`,
      values: [id, hashSecret(deleteToken)],
    });
    if (!row) {
      return 'notFound';
    }
    return row.isAuthorized ? 'deleted' : 'wrongToken';
  }

  async deleteByCode(code: string): Promise<'deleted' | 'notFound'> {
    const rows = await this.database.query({
      text: 'DELETE FROM photos WHERE code = $1 RETURNING id',
      values: [code],
    });
    return rows.length > 0 ? 'deleted' : 'notFound';
  }
}
