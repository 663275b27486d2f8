// Runs after patch-package, and writes the module that our jschardet patch imports.
//
// jschardet ships its 353 language models as one zlib stream of 23 MB, which takes Hermes over a
// second to inflate. This module holds the same values in a form that loads one model at a time.
import { writeFileSync } from 'node:fs';
import { getIdfWeights, loadModels } from '../node_modules/jschardet/build/models/index.js';

const OUTPUT_URL = new URL('../node_modules/jschardet/dist/sparseModels.js', import.meta.url);
/** The candidates in decodeText.ts, by jschardet's names. Scoring another encoding throws. */
const ENCODINGS = [
  'utf-8',
  'cp1250',
  'cp1251',
  'cp1252',
  'cp1253',
  'cp1254',
  'cp1255',
  'gb18030',
  'big5hkscs',
  'shift_jis_2004',
  'euc_kr',
];

/** Returns `bigram * 256 + weight` for each weight that is not 0. */
function listEntries(table) {
  return [...table].flatMap((weight, bigram) => (weight === 0 ? [] : bigram * 256 + weight));
}

/** `key` is "LANGUAGE/ENCODING". An array literal within a function costs nothing until its call. */
function formatModel([key, table]) {
  const norm = Math.sqrt(table.reduce((sum, weight) => sum + weight * weight, 0));
  const isUsed = ENCODINGS.includes(key.split('/')[1]);
  const getEntries = isUsed ? `() => [${listEntries(table).join()}]` : 'null';
  return `{ key: '${key}', norm: ${norm}, getEntries: ${getEntries} }`;
}

writeFileSync(
  OUTPUT_URL,
  `export const SPARSE_MODELS = [${[...loadModels()].map(formatModel).join(',\n')}];\n` +
    `export const listIdfWeights = () => [${getIdfWeights().join()}];\n`,
);
