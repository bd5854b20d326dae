import { HttpError } from '../HttpError';

export type ReserveBytes = (byteCount: number) => void;

/**
 * Bounds the upload bytes held in memory. Bytes count as they arrive, so a
 * stalled client occupies only what it has sent.
 */
export class MemoryBudget {
  private availableBytes: number;

  constructor(totalBytes: number) {
    this.availableBytes = totalBytes;
  }

  /** Runs task, and releases the bytes that it reserved when it settles. */
  async runTask<Result>(
    task: (reserveBytes: ReserveBytes) => Promise<Result>,
  ): Promise<Result> {
    let reservedBytes = 0;
    try {
      return await task(byteCount => {
        if (byteCount > this.availableBytes) {
          throw new HttpError(503, 'The server is receiving too many uploads.');
        }
        this.availableBytes -= byteCount;
        reservedBytes += byteCount;
      });
    } finally {
      this.availableBytes += reservedBytes;
    }
  }
}
