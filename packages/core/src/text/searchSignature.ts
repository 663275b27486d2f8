/** JavaScript's bitwise operators give a positive integer of at most this many bits. */
const BIT_COUNT = 31;

/**
 * Sets one bit for each trigram of `words`. A word that contains a term has every bit of the term's
 * signature, so comparing two integers excludes most rows before their search keys are read.
 */
export function createSearchSignature(words: readonly string[]): number {
  let signature = 0;
  for (const word of words)
    for (let index = 2; index < word.length; index++) {
      const hash =
        word.charCodeAt(index - 2) * 49 + word.charCodeAt(index - 1) * 7 + word.charCodeAt(index);
      signature |= 1 << (hash % BIT_COUNT);
    }
  return signature;
}
