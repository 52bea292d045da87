import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';
export const JPEG = Buffer.from('\xff\xd8\xff a small photo', 'latin1');

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Requests to a running server. Answers are `{ status, body }`. */
export function apiAt(url) {
  async function send(method, path, { token = undefined, body = undefined, headers = {} } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const text = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      body: response.headers.get('content-type').includes('json') ? JSON.parse(String(text)) : text,
    };
  }
  const auth = (action, body, headers = {}) => send('POST', `/auth/${action}`, { body, headers });

  const as = ({ accessToken: token }) => ({
    push: (records, more = {}) => send('POST', '/sync/push', { token, body: { records, ...more } }),
    pull: (since = 0) => send('GET', `/sync/pull?since=${since}`, { token }),
    download: (id) => send('GET', `/attachments/${id}`, { token }),
    details: () => send('GET', '/account', { token }),
    change: (action, body) => send('POST', `/account/${action}`, { token, body }),
    erase: () => send('DELETE', '/account', { token }),
    upload(id, content = JPEG) {
      const body = new FormData();
      body.append('id', id);
      body.append('file', new Blob([content]));
      return send('POST', '/attachments', { token, body });
    },
  });

  async function newUser(email = newEmail()) {
    const { body } = await auth('register', { email, password: PASSWORD });
    return { ...body, ...body.user, ...as(body) };
  }
  return { url, send, auth, as, newUser };
}

export const envelope = (kind, { id, ...data }, fields = {}) => ({
  id,
  kind,
  vehicleId: kind === 'vehicle' ? id : (data.vehicleId ?? null),
  updatedAt: 1000,
  writeId: randomUUID(),
  data,
  ...fields,
});

export const rewritten = (before, fields) => ({
  ...before,
  writeId: randomUUID(),
  updatedAt: before.updatedAt + 1,
  ...fields,
});

export const aPhoto = (vehicle) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  ownerId: vehicle.id,
  fileType: 'image/jpeg',
  name: 'photo.jpg',
  bytes: JPEG.length,
});
