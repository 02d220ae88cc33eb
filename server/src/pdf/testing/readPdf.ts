import { extractText, getDocumentProxy } from 'unpdf';

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).join(' ');
}

/** Returns each page's size and the position of each of its texts, in points from the bottom left corner. */
export async function readPdfLayout(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: document.numPages }, async (_, pageIndex) => {
      const page = await document.getPage(pageIndex + 1);
      const { items } = await page.getTextContent();
      const texts = items
        .filter(({ str }) => str.trim() !== '')
        .map(({ str, transform, width, height }) => ({ text: str, x: transform[4], y: transform[5], width, height }));
      return { width: page.view[2], height: page.view[3], texts };
    }),
  );
}
