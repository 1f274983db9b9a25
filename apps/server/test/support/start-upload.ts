import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** Opens a PUT whose body the test writes itself. `outcome` is the response, or the socket's error code. */
export function startUpload(url, headers) {
  const upload = request(url, {
    method: 'PUT',
    agent: false,
    headers: { 'content-type': 'image/jpeg', ...headers },
  });
  upload.flushHeaders();
  const outcome = once(upload, 'response').then(
    async ([response]) => ({
      status: response.statusCode,
      errorCode: JSON.parse((await text(response)) || '{}').error?.code,
    }),
    (error) => ({ socketError: error.code }),
  );
  return { upload, outcome };
}
