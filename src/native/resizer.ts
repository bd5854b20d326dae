import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ResizerService } from '../services/photoCapture';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const resizer: ResizerService = {
  async resizePhoto(uri, { maxEdgePixels, qualityPercent }) {
    const resized = await ImageResizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      qualityPercent,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return resized.uri;
  },
};
