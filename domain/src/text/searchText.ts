/** Lowercases `text`, strips its diacritics and collapses its whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate that accepts a normalized name containing every word of `query`, in any order. */
export function createNormalizedNameMatcher(query: string): (normalizedName: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedName) => words.every((word) => normalizedName.includes(word));
}

/** Like `createNormalizedNameMatcher`, for a name that is not normalized yet. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const matchesQuery = createNormalizedNameMatcher(query);
  return (name) => matchesQuery(normalizeSearchText(name));
}
