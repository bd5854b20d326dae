import type { BillingService } from './billing';
import type { DialogService } from './dialogs';
import type {
  CameraService,
  GalleryService,
  PhotoFileService,
  ResizerService,
} from './photoCapture';
import type { PhotoServerClient } from './photoServerClient';

type Unsubscribe = () => void;

/** Holds one document. Both methods throw on failure. */
export interface StorageService {
  read(): string | null;
  write(json: string): void;
}

export interface KeyboardService {
  getStatus(): Promise<'enabled' | 'disabled' | 'unknown'>;
  writeSnapshot(json: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current status, and again on each change. */
  onStatusChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemService {
  appVersion: string;
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  onForeground(listener: () => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playHapticTap(): void;
}

/** Everything that differs between the phone and the dev entry point. */
export interface Services {
  billing: BillingService;
  camera: CameraService;
  dialogs: DialogService;
  gallery: GalleryService;
  keyboard: KeyboardService;
  network: NetworkService;
  photoFiles: PhotoFileService;
  photoServer: PhotoServerClient;
  resizer: ResizerService;
  storage: StorageService;
  system: SystemService;
}
