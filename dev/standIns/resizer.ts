import type { ResizerService } from '../../src/services/photoCapture';
import { readBlob } from './photoFiles';

export const resizer: ResizerService = {
  async resizePhoto(uri, { maxEdgePixels, qualityPercent }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const longEdge = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, maxEdgePixels / longEdge);
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const quality = qualityPercent / 100;
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality }),
    );
  },
};
