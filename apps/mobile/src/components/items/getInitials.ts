const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’.]*/gu;
const CALL_SIGN = /^[A-Z][A-Z\d]{1,3}$/;
const MAX_INITIAL_COUNT = 2;

/** Returns "NJ" for "Night Jazz", "KEXP" for "KEXP 90.3", and "" for a name without a word. */
export function getInitials(name: string): string {
  const words = name.normalize().match(WORD) ?? [];
  const [firstWord = ''] = words;
  if (CALL_SIGN.test(firstWord)) return firstWord;
  return words
    .slice(0, MAX_INITIAL_COUNT)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
