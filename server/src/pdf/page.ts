import type { Language } from '@mesura/domain/language';
import { PDF_COLORS } from './theme';

/** A document being drawn. Lengths are in points, and `document.y` is where the next block starts. */
export interface Pdf {
  document: PDFKit.PDFDocument;
  language: Language;
  /** The left edge of the area inside the margins. */
  left: number;
  /** The width of the area inside the margins. */
  width: number;
  hasMissingGlyphs: boolean;
}

/** Starts a new page unless `height` fits on the current one. A block taller than any page starts where it is. */
export function ensureSpace({ document }: Pdf, height: number): void {
  const bottom = document.page.maxY();
  if (document.y + height > bottom && document.page.margins.top + height <= bottom) {
    document.addPage();
  }
}

/** Leaves a vertical gap, except at the top of a page. */
export function addGap({ document }: Pdf, height: number): void {
  if (document.y > document.page.margins.top) {
    document.y += height;
  }
}

export function drawRule({ document, left, width }: Pdf, y: number): void {
  document.rect(left, y, width, 0.5).fill(PDF_COLORS.rule);
}

/** Runs `draw`, and calls `listener` whenever it continues on a new page. */
export function drawAcrossPages({ document }: Pdf, listener: () => void, draw: () => void): void {
  document.on('pageAdded', listener);
  draw();
  document.removeListener('pageAdded', listener);
}
