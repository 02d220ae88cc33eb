import { normalizeSearchText } from '@mesura/domain/text';

const MAX_PART_LENGTH = 60;

/** Joins `parts` into an ASCII file name, such as `report-begona-munoz-2027-03-01.pdf`, that every platform accepts. */
export function buildFileName(parts: string[], extension: string): string {
  const words = parts.flatMap(
    (part) =>
      normalizeSearchText(part)
        .slice(0, MAX_PART_LENGTH)
        .match(/[a-z\d]+/g) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
