import { randomBytes } from 'node:crypto';
import { createJpeg } from '../../../test/images';

export function generateKey() {
  return randomBytes(16).toString('hex');
}

export function createForm(bytes, type = 'image/jpeg') {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type }), 'photo.jpg');
  return form;
}

/** The photo API of the server or the fake at url. */
export function createClient(url, fetchFunction = fetch) {
  function request(path, init = {}) {
    return fetchFunction(url + path, init);
  }

  function postBody(body, headers = {}) {
    return request('/photos', { method: 'POST', body, headers });
  }

  async function postPhoto({ bytes, key, headers } = {}) {
    return postBody(createForm(bytes ?? (await createJpeg())), {
      ...(key && { 'Idempotency-Key': key }),
      ...headers,
    });
  }

  return {
    request,
    postBody,
    postPhoto,

    /** Uploads a photo that must be accepted, and adds its code and path. */
    async uploadPhoto(options = {}) {
      const response = await postPhoto(options);
      expect(response.status).toBe(201);
      const photo = await response.json();
      const path = new URL(photo.shortUrl).pathname;
      return { ...photo, path, code: path.split('/').pop() };
    },

    deletePhoto({ id, deleteToken }) {
      return request(`/photos/${id}`, {
        method: 'DELETE',
        headers: { Authorization: `Bearer ${deleteToken}` },
      });
    },

    deleteUpload(key) {
      return request('/uploads', {
        method: 'DELETE',
        headers: { 'Idempotency-Key': key },
      });
    },

    async getStatus(path) {
      const response = await request(path);
      await response.arrayBuffer();
      return response.status;
    },

    async getBytes(path) {
      return Buffer.from(await (await request(path)).arrayBuffer());
    },
  };
}
