import { createAndroidFiles } from '../../src/adapters/android-files';
import { DiskFullError } from '../../src/ports/files';

const PDF_URL = 'https://server.test/report.pdf';
const PDF_PATH = 'cache/report.pdf';
const PDF_URI = 'file:///root/cache/report.pdf';

const mockContentsByUri = new Map();
let mockResponse;

jest.mock('../../modules/photo-proof', () => ({}));

// Follows FileSystemDownload.kt and FileSystemDownloadTask.kt of expo-file-system.
jest.mock('expo-file-system', () => {
  async function download(file, readTimeoutMs) {
    const { status = 200, delayMs = 0, body, streamError } = mockResponse;
    if (delayMs > readTimeoutMs) throw new Error('Unable to download a file: timeout');
    if (status >= 300) throw new Error(`Unable to download a file: HTTP ${status}`);
    mockContentsByUri.set(file.uri, body);
    if (streamError) throw new Error(`Unable to download a file: ${streamError}`);
    return new File(file.uri);
  }

  class File {
    static downloadFileAsync(_url, file) {
      return download(file, 10_000);
    }
    static createDownloadTask(_url, file) {
      return { downloadAsync: () => download(file, 60_000), release() {} };
    }
    constructor(uri) {
      this.uri = uri;
      this.parentDirectory = { create() {} };
    }
    get exists() {
      return mockContentsByUri.has(this.uri);
    }
    delete() {
      mockContentsByUri.delete(this.uri);
    }
    async move(target) {
      mockContentsByUri.set(target.uri, mockContentsByUri.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
  }

  const root = { uri: 'file:///root' };
  return {
    File,
    Directory: class {},
    Paths: { cache: root, document: root, join: (...segments) => segments.join('/') },
  };
});

beforeEach(() => mockContentsByUri.clear());

describe('a download', () => {
  test('succeeds when the first byte takes 45 seconds', async () => {
    mockResponse = { delayMs: 45_000, body: 'new' };

    await createAndroidFiles().download(PDF_URL, PDF_PATH);

    expect([...mockContentsByUri]).toEqual([[PDF_URI, 'new']]);
  });

  test.each([
    ['HTTP 404', { status: 404 }],
    ['Connection reset', { body: 'partial', streamError: 'Connection reset' }],
  ])('that fails with %s leaves only the previous file', async (message, response) => {
    mockContentsByUri.set(PDF_URI, 'previous');
    mockResponse = response;

    await expect(createAndroidFiles().download(PDF_URL, PDF_PATH)).rejects.toThrow(message);

    expect([...mockContentsByUri]).toEqual([[PDF_URI, 'previous']]);
  });

  test('rejects with DiskFullError on a full disk', async () => {
    mockResponse = { body: 'partial', streamError: 'write failed: ENOSPC (No space left on device)' };

    await expect(createAndroidFiles().download(PDF_URL, PDF_PATH)).rejects.toThrow(DiskFullError);
  });
});
