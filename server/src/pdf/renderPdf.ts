import { buffer } from 'node:stream/consumers';
import { formatDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import type { PaperSize } from '@mesura/domain/reports';
import PDFDocument from 'pdfkit';
import { FONTS, MISSING_GLYPH } from './fonts';
import type { Letterhead } from './letterhead';
import { addGap, drawRule, type Pdf } from './page';
import { drawParagraph, drawText } from './text';
import { PDF_COLORS } from './theme';

const MARGINS = { top: 44, right: 44, bottom: 64, left: 44 };

const PRODUCT_NAME = 'Mesura';

const LOGO = {
  width: 40,
  leafPath: 'M7 41V27C7 16 16 7 27 7h14v14c0 11-9 20-20 20z',
  rulerPath: 'M6 42 32 16M16 32l5 5M21 27l3 3M26 22l5 5',
};

/** The width of the date in the letterhead, and of the page number in the footer. */
const CORNER_WIDTH = 80;

const TEXTS = {
  page: { en: 'Page', es: 'Página' },
  missingGlyphs: {
    en: `${MISSING_GLYPH} stands for a character that cannot be printed. The app shows the full text.`,
    es: `${MISSING_GLYPH} sustituye a un carácter que no se puede imprimir. La aplicación muestra el texto completo.`,
  },
};

export interface PdfOptions {
  title: string;
  letterhead: Letterhead;
  language: Language;
  paper: PaperSize;
  layout?: 'portrait' | 'landscape';
}

function drawLogo({ document, left }: Pdf, top: number): void {
  document
    .save()
    .translate(left - 6, top - 5)
    .scale(0.86);
  document.path(LOGO.leafPath).fill(PDF_COLORS.accent);
  document.path(LOGO.rulerPath).lineWidth(2.6).lineCap('round').stroke(PDF_COLORS.paper);
  document.restore();
}

function drawLetterhead(pdf: Pdf, { practiceName, nutritionistName, date }: Letterhead): void {
  const { document, left, width } = pdf;
  const top = document.y;
  const dateBox = { x: left + width - CORNER_WIDTH, y: top + 4, width: CORNER_WIDTH };
  const nameBox = { x: left + LOGO.width, width: width - LOGO.width - CORNER_WIDTH };
  drawLogo(pdf, top);
  drawText(pdf, practiceName ?? PRODUCT_NAME, { ...nameBox, y: top, style: 'figure' });
  drawText(pdf, nutritionistName ?? '', { ...nameBox, y: document.y, style: 'muted' });
  const bottom = Math.max(document.y + 8, top + LOGO.width);
  drawText(pdf, formatDate(date, pdf.language), { ...dateBox, align: 'right', style: 'muted' });
  document.rect(left, bottom, width, 2).fill(PDF_COLORS.accent);
  document.y = bottom + 18;
}

function drawFooter(pdf: Pdf, text: string, pageNumber: number): void {
  const { document, left, width } = pdf;
  const top = document.page.maxY() + 14;
  const box = { x: left, y: top + 6, height: MARGINS.bottom, style: 'caption' } as const;
  drawRule(pdf, top);
  drawText(pdf, text, { ...box, width: width - CORNER_WIDTH });
  drawText(pdf, `${TEXTS.page[pdf.language]} ${pageNumber}`, { ...box, width, align: 'right' });
  document.y = MARGINS.top;
}

/**
 * Renders a document with the letterhead, the title and the patient's name, followed by what `drawContent` draws.
 * Each page is compressed as soon as it is full, so memory does not grow with the page count.
 */
export function renderPdf(
  { title, letterhead, language, paper, layout }: PdfOptions,
  drawContent: (pdf: Pdf) => void,
): Promise<Uint8Array> {
  const fullTitle = `${letterhead.patientName} · ${title}`;
  const document = new PDFDocument({
    size: paper.toUpperCase(),
    layout,
    margins: MARGINS,
    lang: language,
    info: { Title: fullTitle, Author: letterhead.practiceName ?? PRODUCT_NAME, Creator: PRODUCT_NAME },
  });
  for (const [name, { data }] of Object.entries(FONTS)) {
    document.registerFont(name, data);
  }
  const width = document.page.width - MARGINS.left - MARGINS.right;
  const pdf: Pdf = { document, language, left: MARGINS.left, width, hasMissingGlyphs: false };

  let pageCount = 1;
  drawFooter(pdf, fullTitle, pageCount);
  document.on('pageAdded', () => drawFooter(pdf, fullTitle, ++pageCount));

  drawLetterhead(pdf, letterhead);
  drawParagraph(pdf, title, 'title');
  drawParagraph(pdf, letterhead.patientName, 'figure');
  drawContent(pdf);
  if (pdf.hasMissingGlyphs) {
    addGap(pdf, 12);
    drawParagraph(pdf, TEXTS.missingGlyphs[language], 'caption');
  }
  document.end();
  return buffer(document);
}
