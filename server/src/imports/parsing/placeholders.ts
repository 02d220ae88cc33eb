import type { ImportAttribute } from '@mesura/domain/imports';

/** What scales and people write in place of a value. */
export const MISSING_VALUE = /^([-–—]+|n\/?[ad]|s\/d|null|none|no|no tiene|sin (datos?|correo))$/i;

/** Such as "0", "0.0" or "0000-00-00". */
const ZERO = /^0[0.,/ -]*$/;

/** The matches of `MISSING_VALUE` that are also people's names. */
const REAL_NAME = /^(na|no|null)$/i;

/** Tells whether `text` stands for a blank in a column of `attribute`. */
export function isPlaceholder(text: string, attribute: ImportAttribute): boolean {
  if (attribute === 'name' && REAL_NAME.test(text)) {
    return false;
  }
  // A sequence of ids may start at 0.
  return MISSING_VALUE.test(text) || (attribute !== 'externalId' && ZERO.test(text));
}
