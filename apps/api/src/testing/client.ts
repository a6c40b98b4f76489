async function read(response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return JSON.parse(await response.text());
  const bytes = Buffer.from(await response.arrayBuffer());
  return type.startsWith('image/') ? bytes : bytes.toString();
}

/** Calls the test server over HTTP. Each call resolves to `{ status, body, headers }`. */
export function clientFor(token, serverUrl) {
  const call = (method) => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch((serverUrl ?? process.env.TEST_SERVER_URL) + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, body: await read(response), headers: response.headers };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export const signedOut = clientFor();

/** For the steps that set a test up, which must not fail quietly. */
export function bodyOf({ status, body }) {
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Every item of a list, following its cursors to the end. */
export async function allItems(client, path) {
  const items = [];
  let cursor = '';
  do {
    const page = bodyOf(
      await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
