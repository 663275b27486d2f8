import { createSearchKey, createSortKey, splitSearchTerms } from '../../text';

/** Compares matches of different kinds by their names alone. A lower rank is a better match. */
export function rankName(name: string, searchText: string): number {
  const terms = splitSearchTerms(searchText);
  const words = [...splitSearchTerms(name), ...createSearchKey([name]).split(' ')];
  const criteria = [
    createSortKey(name) === createSortKey(searchText) ||
      splitSearchTerms(name).join('') === terms.join(''),
    terms.every((term) => words.includes(term)),
    terms.every((term) => words.some((word) => word.startsWith(term))),
    terms.every((term) => words.some((word) => word.includes(term))),
    // The song in "ana tide", where the other term matches its artist.
    terms.some((term) => words.includes(term)),
  ];
  return [...criteria, true].indexOf(true);
}
