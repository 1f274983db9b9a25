import sharp from 'sharp';
// Pinned: the PDF.js in current releases does not run on Node 20.
import { extractImages, getDocumentProxy } from 'unpdf';

async function readPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  return {
    size: page.view.slice(2).map(Math.round),
    items: items.map(({ str, transform }) => ({ text: str, x: transform[4], y: transform[5] })),
    text: items
      .map((item) => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
    readLinks: async () => (await page.getAnnotations()).map((annotation) => annotation.url),
    /** As sharp images, in drawing order. */
    async readImages() {
      const images = await extractImages(document, pageNumber);
      return images.map(({ data, width, height, channels }) =>
        sharp(data, { raw: { width, height, channels } }),
      );
    },
  };
}

/** Reads a PDF with PDF.js, which leaves out any text that lies outside its page. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPage(document, index + 1)),
  );
  const text = pages.map((page) => page.text).join(' ');
  return { pages, text, textWithoutSpaces: text.replaceAll(' ', '') };
}

export async function downloadReport(server, { slug }, query = '') {
  return readPdf((await server.request('GET', `/v/${slug}/report.pdf${query}`)).bytes);
}
