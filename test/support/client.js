/** Calls the API as one user. `get`, `post` and the rest answer the body, and throw a refusal. */
export function createClient(url, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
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
