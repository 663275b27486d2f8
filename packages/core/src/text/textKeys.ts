const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LEADING_PUNCTUATION = /^[\s"'([{<¿¡«“.…#*_-]+(?=.)/;
const LEADING_ARTICLE = /^(?:the|an?) (?=.)/;
const SORTABLE_NUMBER_LENGTH = 8;

/** Characters that Unicode does not decompose but users type in their ASCII form. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const CHARACTERS_WITH_EQUIVALENT = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes differences in case, accents and spacing: " Dvořák" gives "dvorak". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(CHARACTERS_WITH_EQUIVALENT, (character) => ASCII_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key whose byte order puts "Etude 2" before "Etude 10" and "The Harbor" under H. */
export function createSortKey(text: string): string {
  return normalizeText(text)
    .replace(LEADING_PUNCTUATION, '')
    .replace(LEADING_ARTICLE, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORTABLE_NUMBER_LENGTH, '0'));
}

export function createSearchKey(fields: readonly (string | null)[]): string {
  return normalizeText([...new Set(fields)].join(' '));
}

/** A row matches when its search key contains every term. */
export function splitSearchTerms(searchText: string): string[] {
  return normalizeText(searchText)
    .split(' ')
    .filter((term) => term !== '');
}

/** The in-memory form of the search that lists run in SQL. */
export function filterBySearchText<Row extends { searchKey: string }>(
  rows: Row[],
  searchText: string,
): Row[] {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return rows;
  return rows.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)));
}
