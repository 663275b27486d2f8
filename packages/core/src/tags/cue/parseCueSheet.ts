import { LinnetError } from '../../errors';
import { getFileName } from '../../text';
import type { CueFields, CueFile, CueSheet } from './CueSheet';

const FRAMES_PER_SECOND = 75;
/** A CD ends at 99, but the sheet of a long mix or a book continues. */
const MAX_TRACK_COUNT = 999;

/** Rippers add their own fields as remarks, such as "REM DATE 1984". */
const COMMAND = /^(REM\s+)?(\w+)(.*)/is;
/** Includes the tab, and the end-of-file mark of DOS. */
const CONTROL_CHARACTERS = /[^ -\uffff]/g;
const FILE_TYPE = /\s(?:WAVE?|MP3|AIFF|FLAC|APE|BINARY|MOTOROLA)$/i;
const START_INDEX = /^0*1\s/;
const INDEX_TIME = /^\d+\s+(\d{1,5}):([0-5]?\d)[:.](\d{1,2})$/;
const DATA_TRACK = /\s(?:MODE|CDI)/i;

interface Command {
  /** Uppercase, and with "REM " for a remark. */
  name: string;
  argument: string;
  /** The last file that the sheet has named. */
  file: CueFile;
}

/** Quotes within a value are not escaped, and the closing one can be absent. */
function removeQuotes(argument: string): string {
  return (argument.startsWith('"') ? argument.slice(1).replace(/"$/, '') : argument).trim();
}

/** The first section describes the album. Each later one starts with a TRACK command. */
function splitSections(text: string): Command[][] {
  const sections: Command[][] = [[]];
  const filesByPath = new Map<string, CueFile>();
  let file: CueFile = { name: '', tracks: [] };
  for (const line of text.split(/[\r\n]+/)) {
    const [, remark, word = '', rest = ''] =
      COMMAND.exec(line.replace(CONTROL_CHARACTERS, ' ').trim()) ?? [];
    const name = (remark ? 'REM ' : '') + word.toUpperCase();
    const argument = rest.trim();
    if (name === 'FILE') {
      const path = removeQuotes(argument.replace(FILE_TYPE, '').trim()).replaceAll('\\', '/');
      file = filesByPath.get(path) ?? { name: getFileName(path), tracks: [] };
      filesByPath.set(path, file);
    }
    if (name === 'TRACK') sections.push([]);
    sections.at(-1)?.push({ name, argument, file });
  }
  return sections;
}

function parseFields(commands: readonly Command[], gainScope: 'ALBUM' | 'TRACK'): CueFields {
  const findText = (...names: string[]): string | null =>
    commands
      .filter(({ name }) => names.includes(name))
      .map(({ argument }) => removeQuotes(argument))
      .find(Boolean) ?? null;
  const findNumber = (name: string, pattern = /[+-]?\d{1,9}(?:[.,]\d+)?/): number | null => {
    const digits = pattern.exec(findText(name) ?? '')?.[0];
    return digits === undefined ? null : Number(digits.replace(',', '.'));
  };
  return {
    title: findText('TITLE'),
    performer: findText('PERFORMER'),
    composer: findText('SONGWRITER', 'COMPOSER', 'REM COMPOSER'),
    genre: findText('GENRE', 'REM GENRE'),
    year: findNumber('REM DATE', /[1-9]\d{3}/),
    discNo: findNumber('REM DISCNUMBER', /[1-9]\d{0,3}/),
    gainDb: findNumber(`REM REPLAYGAIN_${gainScope}_GAIN`),
    peak: findNumber(`REM REPLAYGAIN_${gainScope}_PEAK`),
  };
}

function parseIndexSeconds(argument: string): number | null {
  const [, minutes, seconds, frames] = INDEX_TIME.exec(argument) ?? [];
  if (minutes === undefined) return null;
  return Number(minutes) * 60 + Number(seconds) + Number(frames) / FRAMES_PER_SECOND;
}

/**
 * Ignores unknown commands and data tracks. A track belongs to the file of its INDEX 01, which can
 * follow its TRACK command. Throws `cue_sheet_invalid` or `cue_sheet_too_large`.
 */
export function parseCueSheet(text: string): CueSheet {
  const [albumCommands = [], ...sections] = splitSections(text);
  const audioSections = sections.filter(([track]) => !DATA_TRACK.test(track?.argument ?? ''));
  if (audioSections.length === 0)
    throw new LinnetError('cue_sheet_invalid', 'the sheet has no audio track');
  if (audioSections.length > MAX_TRACK_COUNT)
    throw new LinnetError(
      'cue_sheet_too_large',
      `${audioSections.length} tracks exceed ${MAX_TRACK_COUNT}`,
    );
  const files = new Set<CueFile>();
  for (const [index, commands] of audioSections.entries()) {
    const trackNo = Number(/^\d{1,4}/.exec(commands[0]?.argument ?? '')?.[0] ?? index + 1);
    const start = commands.find(
      ({ name, argument }) => name === 'INDEX' && START_INDEX.test(argument),
    );
    const startSeconds = parseIndexSeconds(start?.argument ?? '');
    if (!start || startSeconds === null)
      throw new LinnetError('cue_sheet_invalid', `track ${trackNo} has no valid INDEX 01`);
    start.file.tracks.push({ ...parseFields(commands, 'TRACK'), trackNo, startSeconds });
    files.add(start.file);
  }
  return { ...parseFields(albumCommands, 'ALBUM'), files: [...files] };
}
