import { Semaphore } from 'async-mutex';
import { HttpError } from '../HttpError';
import { createRenditions, type Renditions } from './createRenditions';
import { inspectJpeg } from './inspectJpeg';

/** Leaves two threads of Node's pool free, for DNS and database logins. */
const WORKER_COUNT = 2;
export const MAX_JOB_COUNT = 48;
/** A job that needs more memory than this occupies every worker. */
const MAX_SHARED_DECODE_BYTES = 20e6;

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
      const { decodeBytes } = await inspectJpeg(file);
      return await this.workers.runExclusive(
        () => createRenditions(file),
        decodeBytes > MAX_SHARED_DECODE_BYTES ? WORKER_COUNT : 1,
      );
    } finally {
      this.jobCount -= 1;
    }
  }
}
