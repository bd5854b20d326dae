import type { GalleryService } from '../../src/services/photoCapture';
import { deviceState } from '../previewState';

/** Opens the browser's file chooser. */
export const gallery: GalleryService = {
  async pickPhoto() {
    if (!deviceState.get().isGalleryAllowed) {
      return { status: 'denied' };
    }
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.hidden = true;
    document.body.append(input);
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file
      ? { status: 'picked', uri: URL.createObjectURL(file) }
      : { status: 'cancelled' };
  },
};
