import { describe, expect, test } from 'vitest';
import { drawHeading, drawParagraph, drawTable, renderPdf } from '.';
import { readPdfLayout, readPdfPages, readPdfText } from './testing/readPdf';

const LETTERHEAD = {
  patientName: 'Begoña Muñoz',
  practiceName: 'Vega Nutrition',
  nutritionistName: 'Laura Vega',
  timeZone: 'Europe/Madrid',
  date: '2027-03-01',
};

const COLUMNS = [{ header: 'Food' }, { header: 'Energy', width: 60, align: 'right' }];

function renderDocument(drawContent, options = {}) {
  return renderPdf({ title: 'Report', letterhead: LETTERHEAD, language: 'en', paper: 'a4', ...options }, drawContent);
}

function generateWords(count) {
  return Array.from({ length: count }, (_, index) => `word${index}`);
}

function renderLongTable() {
  return renderDocument((pdf) => drawTable(pdf, { columns: COLUMNS, rows: generateWords(120).map((word) => [word]) }));
}

async function renderParagraphText(text) {
  return readPdfText(await renderDocument((pdf) => drawParagraph(pdf, text)));
}

describe('pages', () => {
  test('the first page has the letterhead', async () => {
    expect(await renderParagraphText('')).toContain('Vega Nutrition Laura Vega 1 Mar 2027 Report Begoña Muñoz');
  });

  test("each page has the patient's name and its number", async () => {
    const pages = await readPdfPages(await renderLongTable());
    expect(pages).toEqual(
      [1, 2, 3, 4].map((number) => expect.stringContaining(`Begoña Muñoz · Report Page ${number}`)),
    );
  });

  test.each([
    ['a4', { width: 595.28, height: 841.89 }],
    ['letter', { width: 612, height: 792 }],
  ])('%s paper has its size', async (paper, expectedSize) => {
    expect(await readPdfLayout(await renderDocument(() => {}, { paper }))).toMatchObject([expectedSize]);
  });

  test('a heading near the bottom moves to the next page', async () => {
    const bytes = await renderDocument((pdf) => {
      pdf.document.y = pdf.document.page.maxY() - 50;
      drawHeading(pdf, 'Goals');
    });
    expect((await readPdfPages(bytes))[1]).toContain('Goals');
  });

  test('a paragraph keeps its font size after a page break', async () => {
    const pages = await readPdfLayout(await renderDocument((pdf) => drawParagraph(pdf, generateWords(90).join('\n'))));
    expect(pages[1].texts.at(-1)).toMatchObject({ text: 'word89', height: 9.5 });
  });
});

describe('tables', () => {
  test('the header repeats on each page', async () => {
    const pages = await readPdfPages(await renderLongTable());
    expect(pages.filter((page) => page.includes('Food Energy'))).toHaveLength(4);
  });

  test('a row taller than a page loses no text', async () => {
    const words = generateWords(2000);
    const bytes = await renderDocument((pdf) => drawTable(pdf, { columns: COLUMNS, rows: [[words.join(' '), '5']] }));
    expect((await readPdfText(bytes)).match(/word\d+/g)).toEqual(words);
  });

  test('long unbroken names and cells stay inside the margins', async () => {
    const name = 'W'.repeat(120);
    const letterhead = { ...LETTERHEAD, patientName: name, practiceName: name, nutritionistName: name };
    const bytes = await renderDocument((pdf) => drawTable(pdf, { columns: COLUMNS, rows: [[name, name]] }), {
      letterhead,
    });
    const [page] = await readPdfLayout(bytes);
    expect(page.texts.filter(({ x, y, width }) => x + width > page.width - 43 || y < 10)).toEqual([]);
  });
});

describe('the font', () => {
  test.each(['Łukasz Żółć', 'Nguyễn Thị Hằng', 'Ελένη', 'Наталья'])('draws %s', async (name) => {
    expect(await renderParagraphText(name)).toContain(name);
  });

  test('marks and explains a character that it lacks', async () => {
    expect(await renderParagraphText('Rice 米饭')).toContain('Rice □□ □ stands for a character that cannot be printed');
  });

  test('needs no mark for tabs, carriage returns and variation selectors', async () => {
    expect(await renderParagraphText('Tea\tand\r\ntoast ❤\ufe0f')).not.toContain('□');
  });
});
