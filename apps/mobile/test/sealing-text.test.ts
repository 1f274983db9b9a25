import { HTTP_STATUS_BY_ERROR_CODE } from '@photo-proof/api';
import { describeDelay } from '../src/features/sealing/sealing-text';

function describeFailedPack(errorCode) {
  return describeDelay({ state: 'failed', errorCode, errorCaptureIndex: null, captures: [] });
}

describe('a failed pack', () => {
  test('has a reason for every error code of the server', () => {
    const codesWithoutReason = Object.keys(HTTP_STATUS_BY_ERROR_CODE).filter((code) =>
      /Something went wrong|The server refused this pack/.test(describeFailedPack(code)),
    );

    expect(codesWithoutReason).toEqual([]);
  });

  test('names the error code of a newer server', () => {
    expect(describeFailedPack('region_blocked')).toBe(
      'The server refused this pack (region_blocked). Update the app. The pack stays on this phone.',
    );
  });
});
