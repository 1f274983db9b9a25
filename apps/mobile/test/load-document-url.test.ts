import { loadDocumentUrl } from '../src/features/documents/load-document-url';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['es-PA', 'letter'],
  ['es-ES', 'a4'],
])('a phone set to %s requests paper=%s', async (locale, expected) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
  const source = { loadDocumentUrls: async () => ({ pdf_url: '/report.pdf?signature=1' }) };

  expect(await loadDocumentUrl(source, 'pdf_url')).toBe(`/report.pdf?signature=1&paper=${expected}`);
});
