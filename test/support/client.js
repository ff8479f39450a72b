// On node:http, which adds far less time of its own than fetch does.
import { once } from 'node:events';
import http from 'node:http';

const agent = new http.Agent({ keepAlive: true });

/** The body that uploads a photo. */
export function photoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo.jpg');
  return form;
}

async function encode(body) {
  if (body === undefined) return {};
  if (!(body instanceof FormData))
    return {
      type: 'application/json',
      bytes: Buffer.from(JSON.stringify(body)),
    };
  const form = new Response(body);
  return {
    type: form.headers.get('content-type'),
    bytes: Buffer.from(await form.arrayBuffer()),
  };
}

/** Calls the API as one user. `get`, `post` and the rest answer the body, and throw a refusal. */
export function createClient(url, token) {
  async function request(method, path, body, extraHeaders) {
    const { type, bytes } = await encode(body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type, 'content-length': bytes.length }),
      ...extraHeaders,
    };
    const response = await new Promise((resolve, reject) => {
      http
        .request(`${url}/api${path}`, { method, headers, agent }, resolve)
        .on('error', reject)
        .end(bytes);
    });
    const chunks = [];
    await once(
      response.on('data', chunk => chunks.push(chunk)),
      'end',
    );
    const answer = Buffer.concat(chunks);
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(answer) : answer,
    };
  }

  const call =
    method =>
    async (path, ...rest) => {
      const { status, body } = await request(method, path, ...rest);
      if (status >= 400)
        throw Object.assign(new Error(body.message), body, { status, path });
      return body;
    };
  const get = (path, query) =>
    call('GET')(query ? `${path}?${new URLSearchParams(query)}` : path);

  return {
    url,
    token,
    request,
    get,
    list: async (path, query) => (await get(path, query)).items,
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
