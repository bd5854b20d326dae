import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryService } from '../services/photoCapture';

export const gallery: GalleryService = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // The resizer converts the photo, so the picker need not transcode it first.
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    const asset = assets?.[0];
    // An iCloud photo that could not be downloaded has a URI but no size.
    if (asset?.uri && asset.fileSize) {
      return { status: 'picked', uri: asset.uri };
    }
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  },
};
