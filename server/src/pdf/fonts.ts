import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

export const MISSING_GLYPH = '□';

const INVISIBLE_CHARACTER = /(?!\n)[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

const SPACE_IN_RIGHT_TO_LEFT_TEXT = /(?<=[\p{scx=Arabic}\p{scx=Hebrew}]) (?=[\p{scx=Arabic}\p{scx=Hebrew}])/gu;

function loadFont(fileName: string) {
  const data = readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fileName}`));
  return { data, glyphs: parseFont(data) as Font };
}

export const FONTS = {
  regular: loadFont('DejaVuSansCondensed.ttf'),
  bold: loadFont('DejaVuSansCondensed-Bold.ttf'),
};

/** Replaces each character of `text` that the font has no glyph for with `MISSING_GLYPH`. */
export function toDrawableText(text: string, fontName: keyof typeof FONTS): string {
  const { glyphs } = FONTS[fontName];
  return (
    text
      .replaceAll('\t', ' ')
      .replace(INVISIBLE_CHARACTER, '')
      // pdfkit orders words from left to right, but lays out a run joined by no-break spaces in its own direction.
      .replace(SPACE_IN_RIGHT_TO_LEFT_TEXT, '\u00a0')
      .replace(/\P{ASCII}/gu, (character) =>
        glyphs.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH,
      )
  );
}
