import { pinyin } from 'pinyin-pro';

const HAN_RUNS = /[\u3400-\u4dbf\u4e00-\u9fff]+/g;
/** Han characters beside these are Japanese or Korean, and are not read as pinyin. */
const KANA_OR_HANGUL = /[\u3041-\u30fa\uac00-\ud7af]/;

/** Replaces Chinese characters with their syllables: "春天" gives "chun tian" for a space. */
export function convertToPinyin(text: string, separator: string): string {
  if (KANA_OR_HANGUL.test(text)) return text;
  return text.replace(HAN_RUNS, (run) => pinyin(run, { toneType: 'none', separator }));
}
