export type ApiClient = <Result>(method: string, path: string, body?: object) => Promise<Result>;

/** Like `fetch`, but an error status rejects. */
export async function fetchSuccess(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok)
    throw new Error(`${init.method} ${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

/** Calls the routes that answer with JSON. */
export function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  return async (method, path, body) => {
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetchSuccess(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    return response.json();
  };
}
