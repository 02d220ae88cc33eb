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

/** Returns a predicate that accepts a name containing every word of `query`, in any order. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (name) => {
    const normalizedName = normalizeSearchText(name);
    return words.every((word) => normalizedName.includes(word));
  };
}
