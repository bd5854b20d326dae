import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { CLOSING_BOUNDARY, MULTIPART_HEADERS, PART_HEADER } from './multipart';

/** Starts a chunked upload, and resolves once the server has its headers. */
export async function startStreamedUpload(url, headers = {}) {
  const request = http.request(`${url}/photos`, {
    method: 'POST',
    headers: { ...MULTIPART_HEADERS, Expect: '100-continue', ...headers },
  });
  const response = once(request, 'response').then(
    async ([message]) => ({
      status: message.statusCode,
      headers: message.headers,
      body: await json(message),
    }),
    error => ({ error }),
  );
  request.on('error', () => {});
  await once(request, 'continue');
  request.write(PART_HEADER);

  return {
    response,
    write: bytes => request.write(bytes),
    abort: () => request.destroy(),
    finish(bytes) {
      request.write(bytes);
      request.end(CLOSING_BOUNDARY);
      return response;
    },
  };
}
