/** Rejects unless the status is 2xx and the body has at most `maxByteCount` bytes. */
export async function readResponseBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const { hostname } = new URL(response.url);
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`${hostname} answered with status ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new Error(`${hostname} answered with more than ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
