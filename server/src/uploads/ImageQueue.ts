import { Semaphore } from 'async-mutex';
import { HttpError } from '../HttpError';
import { createRenditions, type Renditions } from './createRenditions';
import { inspectJpeg } from './inspectJpeg';

/** Leaves two threads of Node's pool free, for DNS and database logins. */
const WORKER_COUNT = 2;
export const MAX_JOB_COUNT = 48;
/** A progressive JPEG is decoded whole, at up to 8 bytes a pixel. */
const MAX_SHARED_PROGRESSIVE_PIXELS = 4_000_000;

/** Bounds the image work that runs and waits in this process. */
export class ImageQueue {
  private readonly workers = new Semaphore(WORKER_COUNT);
  private jobCount = 0;

  async processJpeg(file: Buffer): Promise<Renditions> {
    if (this.jobCount >= MAX_JOB_COUNT) {
      throw new HttpError(503, 'The server is processing too many uploads.');
    }
    this.jobCount += 1;
    try {
      const { isProgressive, pixelCount } = await inspectJpeg(file);
      const mustRunAlone =
        isProgressive && pixelCount > MAX_SHARED_PROGRESSIVE_PIXELS;
      return await this.workers.runExclusive(
        () => createRenditions(file),
        mustRunAlone ? WORKER_COUNT : 1,
      );
    } finally {
      this.jobCount -= 1;
    }
  }
}
