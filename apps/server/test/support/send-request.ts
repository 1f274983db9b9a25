/** Sends bytes and strings as they are, and any other body as JSON. */
export async function sendRequest(method, url, { body, headers, accessToken, redirect } = {}) {
  const isJson = body !== undefined && typeof body !== 'string' && !ArrayBuffer.isView(body);
  const response = await fetch(url, {
    method,
    redirect,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(bytes.toString()) : undefined,
    bytes,
    get text() {
      return bytes.toString();
    },
  };
}

/** For the steps that only prepare a test: returns the body, or throws on an error response. */
export function getSuccessBody(response) {
  if (response.status >= 300)
    throw new Error(`expected a 2xx response, got ${response.status}: ${response.text}`);
  return response.body;
}
