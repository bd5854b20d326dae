import * as v from 'valibot';
import type { PendingDeletion, UploadError } from '../domain/models';
import type { UploadPart } from './photoCapture';

const REQUEST_TIMEOUT_MS = 20_000;
export const UPLOAD_FILE_NAME = 'photo.jpg';

const uploadResponseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: v.string(), shortUrl: v.string(), deleteToken: v.string() }),
);

export type RemotePhoto = v.InferOutput<typeof uploadResponseSchema>;
export type RequestError = 'unreachable' | Exclude<UploadError, 'missingFile'>;

/** The methods report a failure in their result and never reject. */
export interface PhotoServerClient {
  privacyPolicyUrl: string;
  uploadPhoto(
    part: UploadPart,
    idempotencyKey: string,
  ): Promise<{ remotePhoto: RemotePhoto } | { error: RequestError }>;
  deletePhoto(
    deletion: PendingDeletion,
  ): Promise<{ error: RequestError | null }>;
}

export function createPhotoServerClient(
  serverUrl: string,
  fetchUrl: (url: string, init: RequestInit) => Promise<Response>,
): PhotoServerClient {
  const baseUrl = serverUrl.replace(/\/$/, '');

  async function sendRequest(
    path: string,
    init: RequestInit,
    expectedStatus: number,
  ): Promise<{ error: null; body: string } | { error: RequestError }> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const { signal } = controller;
      const response = await fetchUrl(baseUrl + path, { ...init, signal });
      if (response.status === expectedStatus) {
        return { error: null, body: await response.text() };
      }
      const isRefusal = response.status >= 400 && response.status < 500;
      return { error: isRefusal ? 'refused' : 'serverError' };
    } catch {
      return { error: controller.signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    privacyPolicyUrl: `${baseUrl}/privacy`,

    async uploadPhoto(part, idempotencyKey) {
      const body = new FormData();
      body.append('photo', part as Blob);
      const headers = { 'Idempotency-Key': idempotencyKey };
      const result = await sendRequest(
        '/photos',
        { method: 'POST', headers, body },
        201,
      );
      if (result.error) {
        return result;
      }
      const parsed = v.safeParse(uploadResponseSchema, result.body);
      return parsed.success
        ? { remotePhoto: parsed.output }
        : { error: 'serverError' };
    },

    deletePhoto({ remoteId, deleteToken, idempotencyKey }) {
      // Without an upload response, only the key identifies the photo.
      const [path, headers] =
        remoteId && deleteToken
          ? [`/photos/${remoteId}`, { Authorization: `Bearer ${deleteToken}` }]
          : ['/uploads', { 'Idempotency-Key': idempotencyKey }];
      return sendRequest(path, { method: 'DELETE', headers }, 204);
    },
  };
}
