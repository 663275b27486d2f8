import { getErrorCode, LinnetError, type ErrorCode } from '../../errors';
import type { SourceEntry, TrackFiles } from '../../sources';
import {
  findSheetFile,
  getImageKey,
  isImageSheet,
  listSheetImageKeys,
  MAX_CUE_SHEET_BYTES,
  parseCueSheet,
  splitImage,
  WHOLE_FILE,
  type AudioTags,
  type CueSheet,
  type FileTrack,
} from '../../tags';
import { decodeText, type LegacyTagEncoding } from '../../text';
import { recordEntryFailure, type ScanResult } from '../jobs/ScanResult';

/** Reading the same bytes again would fail in the same way. */
const CONTENT_FAILURE_CODES: ErrorCode[] = ['cue_sheet_invalid', 'cue_sheet_too_large'];

/** An unread sheet, such as one that a server failed to send, proves nothing about its image. */
type SheetContent = CueSheet | LinnetError | 'unread';

interface SheetCandidate {
  /** The file that the scan summary names when the sheet does not fit. Null reports nothing. */
  reportedPath: string | null;
  /** Returns null when the sheet does not describe the audio file as an image. */
  splitFile: () => FileTrack[] | null;
}

interface CueSheetReaderOptions {
  readWholeFile: (file: SourceEntry, maxBytes: number, limitCode: ErrorCode) => Promise<Uint8Array>;
  legacyTagEncoding: LegacyTagEncoding;
  result: ScanResult;
}

type ReadFileTracks = (
  files: TrackFiles,
  tags: AudioTags,
) => Promise<{ tracks: FileTrack[]; usedSheet?: SourceEntry; hasUnreadSheet: boolean }>;

function isTaggedAsTrack({ title, trackNo }: AudioTags): boolean {
  return title !== null && trackNo !== null;
}

/** A damaged sheet that is left over beside an album's songs is not worth a report. */
function canBeImageOf(sheetName: string, audio: SourceEntry, tags: AudioTags): boolean {
  return !isTaggedAsTrack(tags) || listSheetImageKeys(sheetName).includes(getImageKey(audio.name));
}

function listEmbeddedCandidates(audio: SourceEntry, tags: AudioTags): SheetCandidate[] {
  const { text, block } = tags.embeddedSheets;
  // A tool that splits an image can copy its sheet into every song.
  const reportedPath = isTaggedAsTrack(tags) ? null : audio.path;

  function applySheet(sheet: CueSheet | null): FileTrack[] | null {
    const file = sheet && findSheetFile(sheet, audio.name, audio.name, new Set());
    return file && isImageSheet(sheet) ? splitImage(tags, sheet, file) : null;
  }

  function parseTag(): CueSheet | null {
    if (text !== null && text.length > MAX_CUE_SHEET_BYTES)
      throw new LinnetError('cue_sheet_too_large', `the CUESHEET tag has length ${text.length}`);
    return text === null ? null : parseCueSheet(text);
  }

  return [
    { reportedPath, splitFile: () => applySheet(parseTag()) },
    { reportedPath, splitFile: () => applySheet(block) },
  ];
}

/**
 * The returned function divides an audio file by the first sheet that fits it: a sheet file, the
 * CUESHEET tag, then FLAC's block. Without one, the file is one track. Each sheet is read once.
 */
export function createCueSheetReader({
  readWholeFile,
  legacyTagEncoding,
  result,
}: CueSheetReaderOptions): ReadFileTracks {
  const contentsById = new Map<string, Promise<SheetContent>>();

  async function readSheet(entry: SourceEntry): Promise<SheetContent> {
    // Reading an iCloud placeholder would download it.
    if (entry.isPlaceholder) return 'unread';
    try {
      const bytes = await readWholeFile(entry, MAX_CUE_SHEET_BYTES, 'cue_sheet_too_large');
      return parseCueSheet(decodeText(bytes, legacyTagEncoding));
    } catch (error) {
      if (error instanceof LinnetError && CONTENT_FAILURE_CODES.includes(error.code)) return error;
      recordEntryFailure(result, entry.path, error);
      return 'unread';
    }
  }

  function readSheetOnce(entry: SourceEntry): Promise<SheetContent> {
    const id = entry.documentId ?? entry.path;
    const content = contentsById.get(id) ?? readSheet(entry);
    contentsById.set(id, content);
    return content;
  }

  return async function readFileTracks({ audio, cueSheets }, tags) {
    const { sheets = [], imageKeys = new Set<string>() } = cueSheets ?? {};
    const contents = await Promise.all(sheets.map(readSheetOnce));
    const hasUnreadSheet = contents.includes('unread');
    const fileCandidates = sheets.map(({ name, path }, index) => ({
      reportedPath: path,
      splitFile() {
        const sheet = contents[index];
        if (sheet instanceof LinnetError) {
          if (canBeImageOf(name, audio, tags)) throw sheet;
          return null;
        }
        if (typeof sheet !== 'object' || !isImageSheet(sheet)) return null;
        const file = findSheetFile(sheet, name, audio.name, imageKeys);
        return file ? splitImage(tags, sheet, file) : null;
      },
    }));

    const failures: ScanResult['failures'] = [];
    const candidates = [...fileCandidates, ...listEmbeddedCandidates(audio, tags)];
    for (const [index, candidate] of candidates.entries()) {
      try {
        const tracks = candidate.splitFile();
        if (tracks) return { tracks, usedSheet: sheets[index], hasUnreadSheet };
      } catch (error) {
        const path = candidate.reportedPath;
        if (path !== null) failures.push({ path, code: getErrorCode(error) });
      }
    }
    const [failure] = failures;
    if (failure && !result.failures.some(({ path }) => path === failure.path))
      result.failures.push(failure);
    return { tracks: [{ tags, range: WHOLE_FILE }], hasUnreadSheet };
  };
}
