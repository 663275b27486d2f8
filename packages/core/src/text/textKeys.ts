import { convertToPinyin } from './pinyin';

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

/** Returns a key whose byte order puts "Etude 2" before "Etude 10". */
export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(SORTABLE_NUMBER_LENGTH, '0'));
}

/** Like `padNumbers`, and puts "The Harbor" under H, "Élan" under E and "春天" under C. */
export function createSortKey(text: string): string {
  const normalizedText = normalizeText(convertToPinyin(text, ' '));
  return padNumbers(normalizedText.replace(LEADING_PUNCTUATION, '').replace(LEADING_ARTICLE, ''));
}

/** Identifies an artist or a genre. It ignores case and spacing, but "múm" is not "Mum". */
export function createNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/[’‘]/g, "'").replace(/\s+/g, ' ').trim();
}
