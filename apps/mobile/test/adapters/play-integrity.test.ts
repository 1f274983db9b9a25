import { createPlayIntegrity } from '../../src/adapters/play-integrity';

function createLibrary() {
  return {
    prepareIntegrityTokenProviderAsync: jest.fn(async () => {}),
    requestIntegrityCheckAsync: jest.fn(async (requestHash) => `token for ${requestHash}`),
  };
}

function createLibraryError(name) {
  return Object.assign(new Error(name), { code: `ERR_APP_INTEGRITY_${name}` });
}

test('prepares the provider once for several tokens', async () => {
  const library = createLibrary();
  const integrity = createPlayIntegrity(library, '123');

  integrity.prepare();
  const tokens = await Promise.all([integrity.requestToken('a'), integrity.requestToken('b')]);

  expect(tokens).toEqual(['token for a', 'token for b']);
  expect(library.prepareIntegrityTokenProviderAsync.mock.calls).toEqual([['123']]);
});

test('prepares again after a preparation failed offline', async () => {
  const library = createLibrary();
  library.prepareIntegrityTokenProviderAsync.mockRejectedValueOnce(createLibraryError('NETWORK_ERROR'));
  const integrity = createPlayIntegrity(library, '123');

  await expect(integrity.requestToken('a')).rejects.toThrow('NETWORK_ERROR');

  expect(await integrity.requestToken('a')).toBe('token for a');
});

test('prepares again after the provider has expired', async () => {
  const library = createLibrary();
  library.requestIntegrityCheckAsync.mockRejectedValueOnce(createLibraryError('PROVIDER_INVALID'));
  const integrity = createPlayIntegrity(library, '123');

  await expect(integrity.requestToken('a')).rejects.toThrow('PROVIDER_INVALID');
  await integrity.requestToken('a');

  expect(library.prepareIntegrityTokenProviderAsync).toHaveBeenCalledTimes(2);
});

test.each(['CANNOT_BIND_SERVICE', 'UNKNOWN'])('rejects on %s, so that the seal is retried', async (name) => {
  const library = createLibrary();
  library.requestIntegrityCheckAsync.mockRejectedValue(createLibraryError(name));

  await expect(createPlayIntegrity(library, '123').requestToken('a')).rejects.toThrow(name);
});

test('returns no token on a phone without the Play Store', async () => {
  const library = createLibrary();
  library.prepareIntegrityTokenProviderAsync.mockRejectedValue(createLibraryError('PLAY_STORE_NOT_FOUND'));

  expect(await createPlayIntegrity(library, '123').requestToken('a')).toBeNull();
});

test('returns no token in a build without a Cloud project number', async () => {
  expect(await createPlayIntegrity(createLibrary(), undefined).requestToken('a')).toBeNull();
});
