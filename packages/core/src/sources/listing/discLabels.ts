import { getFileName } from '../../text';

const DISC_LABEL = String.raw`(?:cd|dis[ck])[\s._-]*(\d{1,2})(?:\s*(?:of|/)\s*\d{1,2})?`;
/** Matches "CD1", "Live Set CD2" and "Tide (Disc 2 of 3)", but not "CD 80s Hits" or "ABCD 1". */
const TRAILING_LABEL = new RegExp(String.raw`(?:^|[\s,._([-]+)${DISC_LABEL}[)\]]?$`, 'i');
/** Matches "Disc 2 - Live" and "CD1 (Studio)". */
const LEADING_LABEL = new RegExp(String.raw`^${DISC_LABEL}\s*[:([–-]`, 'i');

interface DiscLabel {
  discNo: number;
  /** The text before the label, which can be empty. */
  albumName: string;
}

/** Returns null unless `name`, of a directory or an album, is or ends in a disc label. */
export function parseDiscLabel(name: string): DiscLabel | null {
  const match = TRAILING_LABEL.exec(name) ?? LEADING_LABEL.exec(name);
  return match && { discNo: Number(match[1]), albumName: name.slice(0, match.index) };
}

export function isDiscDirectory(directoryPath: string): boolean {
  return parseDiscLabel(getFileName(directoryPath)) !== null;
}
