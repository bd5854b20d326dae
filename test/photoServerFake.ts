/** null answers normally; a number answers with that status and stores nothing. */
type PhotoServerFailure = null | 'unreachable' | 'lostResponse' | number;

interface RecordedRequest {
  method: string;
  path: string;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: RequestInit['body'];
}

export interface PhotoServerFake {
  url: string;
  fetch(input: string | URL | Request, init?: RequestInit): Promise<Response>;
  /** The delay and the failure apply to requests made after the call. */
  setDelay(milliseconds: number): void;
  setFailure(failure: PhotoServerFailure): void;
  /** The links of the stored photos, in upload order. */
  getShortUrls(): string[];
  requests: RecordedRequest[];
}

interface StoredPhoto {
  id: string;
  shortUrl: string;
  deleteToken: string;
}

const FAKE_URL = 'https://photos.example';
const IDEMPOTENCY_KEY_PATTERN = /^[\w-]{16,128}$/;

/**
 * The photo server in memory, with switches for delay and failure. It decodes
 * no image: it judges the file part by its declared type and size.
 */
export function createPhotoServerFake(): PhotoServerFake {
  const api = new InMemoryPhotoApi();
  const requests: RecordedRequest[] = [];
  let delayMs = 0;
  let nextFailure: PhotoServerFailure = null;

  async function deliverRequest(request: RecordedRequest): Promise<Response> {
    const failure = nextFailure;
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (typeof failure === 'number') {
      return createErrorResponse(failure, 'Simulated failure.');
    }
    if (failure === 'lostResponse') {
      api.handleRequest(request);
    }
    if (failure !== null) {
      throw new TypeError('Network request failed');
    }
    return api.handleRequest(request);
  }

  return {
    url: FAKE_URL,
    requests,
    getShortUrls: () => api.getPhotos().map(photo => photo.shortUrl),
    setDelay(milliseconds) {
      delayMs = milliseconds;
    },
    setFailure(failure) {
      nextFailure = failure;
    },
    fetch(input, { method = 'GET', headers, body, signal } = {}) {
      return new Promise((resolve, reject) => {
        const rejectAsAborted = () =>
          reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
        if (signal?.aborted) {
          rejectAsAborted();
          return;
        }
        // An abort rejects the call, but the request is still processed.
        signal?.addEventListener('abort', rejectAsAborted);
        const request = {
          method,
          path: new URL(String(input)).pathname,
          headers: Object.fromEntries(new Headers(headers)),
          body,
        };
        requests.push(request);
        deliverRequest(request).then(resolve, reject);
      });
    },
  };
}

class InMemoryPhotoApi {
  /** A key whose value is null was used and then deleted. */
  private readonly photosByKey = new Map<string, StoredPhoto | null>();

  getPhotos(): StoredPhoto[] {
    return [...this.photosByKey.values()].filter(photo => photo !== null);
  }

  handleRequest({ method, path, headers, body }: RecordedRequest): Response {
    const key = headers['idempotency-key'];
    if (key !== undefined && !IDEMPOTENCY_KEY_PATTERN.test(key)) {
      return createErrorResponse(400, 'Idempotency-Key is invalid.');
    }
    if (method === 'POST' && path === '/photos') {
      return this.uploadPhoto(body, key ?? `none ${this.photosByKey.size}`);
    }
    if (method === 'DELETE' && path === '/uploads') {
      return this.deleteByKey(key);
    }
    if (method === 'DELETE' && path.startsWith('/photos/')) {
      const id = path.slice('/photos/'.length);
      return this.deleteById(id, headers.authorization);
    }
    if (method === 'GET' && path.startsWith('/p/')) {
      return this.getPage(FAKE_URL + path);
    }
    return createErrorResponse(404, 'No such route.');
  }

  private uploadPhoto(body: RequestInit['body'], key: string): Response {
    const refusal = validateUploadBody(body);
    if (refusal) {
      return refusal;
    }
    if (!this.photosByKey.has(key)) {
      const code = String(this.photosByKey.size + 1).padStart(12, '0');
      this.photosByKey.set(key, {
        id: `p_${code}`,
        shortUrl: `${FAKE_URL}/p/${code}`,
        deleteToken: `d_${code}`,
      });
    }
    const photo = this.photosByKey.get(key);
    return photo
      ? createJsonResponse(201, photo)
      : createErrorResponse(410, 'The upload with this key was deleted.');
  }

  private deleteByKey(key: string | undefined): Response {
    if (key === undefined) {
      return createErrorResponse(400, 'Idempotency-Key is missing.');
    }
    this.photosByKey.set(key, null);
    return new Response(null, { status: 204 });
  }

  private deleteById(id: string, authorization = ''): Response {
    if (!authorization.startsWith('Bearer ')) {
      return createErrorResponse(401, 'The Authorization header is missing.');
    }
    for (const [key, photo] of this.photosByKey) {
      if (photo?.id === id) {
        return authorization === `Bearer ${photo.deleteToken}`
          ? this.deleteByKey(key)
          : createErrorResponse(403, 'The delete token does not match.');
      }
    }
    return new Response(null, { status: 204 });
  }

  private getPage(url: string): Response {
    if (!this.getPhotos().some(photo => photo.shortUrl === url)) {
      return new Response('Not found', { status: 404 });
    }
    return new Response(
      `<meta property="og:image" content="${url}/preview.jpg">`,
      { headers: { 'content-type': 'text/html; charset=utf-8' } },
    );
  }
}

function validateUploadBody(body: RequestInit['body']): Response | null {
  if (!(body instanceof FormData)) {
    return createErrorResponse(415, 'The body must be multipart/form-data.');
  }
  const file = body.get('photo');
  if (!file || typeof file === 'string' || [...body.keys()].length > 1) {
    return createErrorResponse(400, 'The body must hold one file, "photo".');
  }
  if (file.size === 0) {
    return createErrorResponse(400, 'The photo is empty.');
  }
  if (file.type !== 'image/jpeg') {
    return createErrorResponse(415, 'The photo is not a JPEG.');
  }
  return null;
}

function createErrorResponse(status: number, message: string): Response {
  return createJsonResponse(status, { message });
}

function createJsonResponse(status: number, body: object): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8' },
  });
}
