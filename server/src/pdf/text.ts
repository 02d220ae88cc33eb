import { MISSING_GLYPH, toDrawableText } from './fonts';
import { addGap, drawAcrossPages, ensureSpace, type Pdf } from './page';
import { TEXT_STYLES, type TextStyle } from './theme';

const LINE_GAP = 2;

/** The height of a table's header and first rows, which stay on the page of the heading above them. */
const DEFAULT_CONTENT_HEIGHT = 70;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  /** Confines the text to the box. Without it, the text continues on further pages. */
  height?: number;
  align?: 'left' | 'center' | 'right';
  style?: TextStyle;
  color?: string;
}

function selectFont({ document }: Pdf, style: TextStyle): PDFKit.PDFDocument {
  const { font, size } = TEXT_STYLES[style];
  return document.font(font, size);
}

export function measureTextHeight(pdf: Pdf, text: string, width: number, style: TextStyle = 'body'): number {
  const drawableText = toDrawableText(text, TEXT_STYLES[style].font);
  return selectFont(pdf, style).heightOfString(drawableText, { width, lineGap: LINE_GAP });
}

/** Draws wrapped text at a position, and leaves `document.y` below it. Use it in place of `document.text`. */
export function drawText(pdf: Pdf, text: string, { x, y, style = 'body', color, ...options }: TextBox): void {
  const drawableText = toDrawableText(text, TEXT_STYLES[style].font);
  pdf.hasMissingGlyphs ||= drawableText.includes(MISSING_GLYPH);
  // The footer of a new page changes the font and the colour.
  const applyStyle = () => selectFont(pdf, style).fillColor(color ?? TEXT_STYLES[style].color);
  drawAcrossPages(pdf, applyStyle, () => applyStyle().text(drawableText, x, y, { ...options, lineGap: LINE_GAP }));
}

export function drawParagraph(pdf: Pdf, text: string, style: TextStyle = 'body'): void {
  drawText(pdf, text, { x: pdf.left, y: pdf.document.y, width: pdf.width, style });
  pdf.document.y += 3;
}

/** Draws a section's heading on the same page as the next `contentHeight` points, and bookmarks it. */
export function drawHeading(pdf: Pdf, text: string, contentHeight = 2 * DEFAULT_CONTENT_HEIGHT): void {
  addGap(pdf, 20);
  ensureSpace(pdf, measureTextHeight(pdf, text, pdf.width, 'heading') + contentHeight);
  pdf.document.outline.addItem(text);
  drawParagraph(pdf, text, 'heading');
}

/** Draws a subheading on the same page as the next `contentHeight` points. */
export function drawSubheading(pdf: Pdf, text: string, contentHeight = DEFAULT_CONTENT_HEIGHT): void {
  addGap(pdf, 8);
  ensureSpace(pdf, measureTextHeight(pdf, text, pdf.width, 'subheading') + contentHeight);
  drawParagraph(pdf, text, 'subheading');
}
