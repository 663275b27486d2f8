import { convertToPinyin } from './pinyin';
import { normalizeText } from './textKeys';

/** Symbols that are read aloud, such as "%", "#" and "+", are not punctuation here. */
const PUNCTUATION_RUNS =
  /[!"'(),./:;?[\\\]_`{}¡«·»¿\u2010-\u2027\u3001\u3002\u3008-\u3011\u30fb-]+/g;

function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION_RUNS, '').replaceAll('&', 'and');
}

/** Holds each distinct word of `fields`, then their punctuation, so that "!!!" can be found. */
export function createSearchKey(fields: readonly (string | null)[]): string {
  const texts = [...new Set(fields)].filter((field) => field !== null);
  const spellings = new Set([...texts, ...texts.map((text) => convertToPinyin(text, ''))]);
  const text = normalizeSearchText([...spellings].join(' '));
  const words = [...removePunctuation(text).split(' '), ...(text.match(PUNCTUATION_RUNS) ?? [])];
  return [...new Set(words)].join(' ');
}

/** A capital sigma at the end of a partly typed word becomes a final sigma in lowercase. */
function normalizeSearchText(text: string): string {
  return normalizeText(text).replaceAll('ς', 'σ');
}

/** "on/off" gives two terms. "t.n.t." gives one, because a single letter matches most rows. */
function splitAtPunctuation(word: string): string[] {
  const parts = word.replaceAll('&', '/').split(PUNCTUATION_RUNS);
  return parts.every((part) => part.length > 1) ? parts : [removePunctuation(word)];
}

/** A row matches when its search key contains every term. */
export function splitSearchTerms(searchText: string): string[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  const terms = words.flatMap(splitAtPunctuation).filter((term) => term !== '');
  return terms.length > 0 ? terms : words;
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
