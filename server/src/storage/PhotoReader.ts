import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { CODE_PATTERN } from '../identifiers';
import { getImagePath, type Rendition } from '../paths';
import type { Database } from './Database';

export interface Photo {
  code: string;
  width: number;
  height: number;
}

const IMAGE_CACHE_BYTES = 32 * 1024 * 1024;
const IMAGE_CACHE_ENTRY_COUNT = 2_000;
/** Bounds how long a deleted image, no longer served, stays in memory. */
const IMAGE_CACHE_TTL_MS = 10 * 60 * 1000;

const IMAGE_QUERIES: Record<Rendition, string> = {
  photo: 'SELECT photo AS image FROM photos WHERE code = $1',
  preview: 'SELECT preview AS image FROM photos WHERE code = $1',
};

/** Reads photos for the driver's page. Only image bytes are cached. */
export class PhotoReader {
  private readonly database: Database;

  // Lookups from one event loop iteration share a query. That query is sent
  // after its requests arrived, so it sees every deletion that preceded them.
  private readonly photoLoader = new DataLoader(
    (codes: readonly string[]) => this.selectPhotos(codes),
    { cache: false, batchScheduleFn: callback => setImmediate(callback) },
  );

  private readonly imageCache = new LRUCache<string, Buffer>({
    max: IMAGE_CACHE_ENTRY_COUNT,
    maxSize: IMAGE_CACHE_BYTES,
    sizeCalculation: image => image.length,
    ttl: IMAGE_CACHE_TTL_MS,
    ttlAutopurge: true,
  });

  constructor(database: Database) {
    this.database = database;
  }

  async findPhoto(code: string): Promise<Photo | undefined> {
    return CODE_PATTERN.test(code) ? this.photoLoader.load(code) : undefined;
  }

  /** Resolves to undefined if the photo was deleted since findPhoto. */
  async readImage(
    photo: Photo,
    rendition: Rendition,
  ): Promise<Buffer | undefined> {
    const cacheKey = getImagePath(photo.code, rendition);
    const cachedImage = this.imageCache.get(cacheKey);
    if (cachedImage) {
      return cachedImage;
    }
    const [row] = await this.database.query<{ image: Buffer }>({
      text: IMAGE_QUERIES[rendition],
      values: [photo.code],
    });
    if (row) {
      this.imageCache.set(cacheKey, row.image);
    }
    return row?.image;
  }

  private async selectPhotos(codes: readonly string[]) {
    const photos = await this.database.query<Photo>({
      text: 'SELECT code, width, height FROM photos WHERE code = ANY($1)',
      values: [codes],
    });
    const photosByCode = new Map(photos.map(photo => [photo.code, photo]));
    return codes.map(code => photosByCode.get(code));
  }
}
