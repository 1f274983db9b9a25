import type { RevocationSource } from '../src/ports/revocation-source';

export function createFakeRevocationSource(serials: string[] = []): RevocationSource {
  return { fetchList: async () => ({ serials, etag: null, freshSeconds: 0 }) };
}
