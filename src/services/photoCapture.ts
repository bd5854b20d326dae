import type { ComponentType, Ref } from 'react';

/** A Blob, or the file reference that React Native's FormData takes. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** The app's photo directory. A `localUri` is relative to it. */
export interface PhotoFileService {
  moveIntoDirectory(temporaryUri: string, localUri: string): Promise<void>;
  getDisplayUri(localUri: string): string;
  /** Resolves to null if the file is missing. */
  getUploadPart(localUri: string): Promise<UploadPart | null>;
  listFiles(): Promise<string[]>;
  removeFile(localUri: string): Promise<void>;
  removeTemporaryFile(temporaryUri: string): Promise<void>;
}

export interface ResizerService {
  /** Resolves to the temporary URI of an upright JPEG without metadata. */
  resizePhoto(
    uri: string,
    format: { maxEdgePixels: number; qualityPercent: number },
  ): Promise<string>;
}

type GalleryResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface GalleryService {
  pickPhoto(): Promise<GalleryResult>;
}

export type CameraAccess = 'granted' | 'denied' | 'restricted' | 'unavailable';

export interface ViewfinderHandle {
  /** Resolves to the temporary URI of the photo. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  onError(): void;
}

export interface CameraService {
  /** Prompts for permission if the user has not answered yet. */
  requestAccess(): Promise<CameraAccess>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
