import * as v from 'valibot';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const addressSchema = v.object({
  id: v.string(),
  label: v.string(),
  unitNumber: v.string(),
  streetLine: v.nullable(v.string()),
  area: v.nullable(v.string()),
  driverNote: v.nullable(v.string()),
  mapUrl: v.nullable(v.string()),
  sortIndex: countSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const doorPhotoSchema = v.object({
  id: v.string(),
  addressId: v.string(),
  position: countSchema,
  /** Relative to the photo directory, whose path changes when the app updates. */
  localUri: v.string(),
  remoteId: v.nullable(v.string()),
  shortUrl: v.nullable(v.string()),
  deleteToken: v.nullable(v.string()),
  /** Stored before the first request. While null, the server has no copy. */
  idempotencyKey: v.nullable(v.string()),
  uploadState: v.picklist(['pending', 'uploading', 'uploaded', 'failed']),
  uploadError: v.nullable(
    v.picklist(['timeout', 'serverError', 'refused', 'missingFile']),
  ),
  retryCount: countSchema,
  /** Null means "at once" for a pending photo, and "manual retry" for a failed one. */
  nextAttemptAt: v.nullable(timestampSchema),
  uploadedAt: v.nullable(timestampSchema),
});

/** A removed photo that may still exist on the server. */
export const pendingDeletionSchema = v.object({
  idempotencyKey: v.string(),
  remoteId: v.nullable(v.string()),
  deleteToken: v.nullable(v.string()),
  retryCount: countSchema,
  nextAttemptAt: v.nullable(timestampSchema),
});

export const productIdSchema = v.picklist(['monthly', 'yearly']);

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  /** Stays set after a lapse, which distinguishes "expired" from "free". */
  productId: v.nullable(productIdSchema),
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

export const settingsSchema = v.object({
  includePhotos: v.boolean(),
  includeNote: v.boolean(),
  includeMapLink: v.boolean(),
  photosBeforeMapLink: v.boolean(),
  onboardingDone: v.boolean(),
  keyboardDetectedActive: v.boolean(),
  locale: v.picklist(['system', 'en', 'ar']),
});

export type Address = v.InferOutput<typeof addressSchema>;
export type DoorPhoto = v.InferOutput<typeof doorPhotoSchema>;
export type PendingDeletion = v.InferOutput<typeof pendingDeletionSchema>;
export type ProductId = v.InferOutput<typeof productIdSchema>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export type AddressFields = Omit<
  Address,
  'id' | 'sortIndex' | 'createdAt' | 'updatedAt'
>;
export type DraftPhoto = Pick<DoorPhoto, 'id' | 'localUri'>;
export type UploadError = NonNullable<DoorPhoto['uploadError']>;
export type MessageOptions = Pick<
  Settings,
  'includePhotos' | 'includeNote' | 'includeMapLink' | 'photosBeforeMapLink'
>;
