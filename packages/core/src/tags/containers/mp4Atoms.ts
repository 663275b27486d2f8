import { readBigEndian, readLatin1 } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';

/** An atom starts with 32 bits of size and its type. */
export const ATOM_TYPE_OFFSET = 4;
const ATOM_HEADER_BYTES = 8;
const LARGE_ATOM_HEADER_BYTES = 16;
/** Reaches from the start of `moov` to the sample sizes of its first track, which are not read. */
const ROOT_READ_AHEAD_BYTES = 2048;

export interface Atom {
  type: string;
  /** All three offsets count from the start of the file. */
  offset: number;
  bodyOffset: number;
  endOffset: number;
}

export interface AtomList extends Pick<Atom, 'bodyOffset' | 'endOffset'> {
  readAheadBytes?: number;
}

export function getRootAtomList(file: ByteSource): AtomList {
  return { bodyOffset: 0, endOffset: file.size, readAheadBytes: ROOT_READ_AHEAD_BYTES };
}

export function getAtomBody(file: ByteSource, { bodyOffset, endOffset }: Atom): ByteSource {
  return sliceSource(file, bodyOffset, endOffset - bodyOffset);
}

async function readAtom(file: ByteSource, parent: AtomList, offset: number): Promise<Atom> {
  const header = await file.readBytes(offset, LARGE_ATOM_HEADER_BYTES, parent.readAheadBytes);
  // A size of 1 means that a 64-bit size follows, and 0 that the atom ends with its parent.
  const isLarge = readBigEndian(header, 0, 4) === 1;
  const statedSize = isLarge ? readBigEndian(header, 8, 8) : readBigEndian(header, 0, 4);
  return {
    type: readLatin1(header, ATOM_TYPE_OFFSET, 4),
    offset,
    bodyOffset: offset + (isLarge ? LARGE_ATOM_HEADER_BYTES : ATOM_HEADER_BYTES),
    endOffset: Math.min(offset + (statedSize || Infinity), parent.endOffset),
  };
}

/** Lists the children of `parent`, up to and including the first one that satisfies `isLast`. */
export async function listAtoms(
  file: ByteSource,
  parent: AtomList,
  isLast?: (atom: Atom) => boolean,
): Promise<Atom[]> {
  const atoms: Atom[] = [];
  let offset = parent.bodyOffset;
  while (atoms.length < MAX_ENTRY_COUNT && offset < parent.endOffset) {
    const atom = await readAtom(file, parent, offset);
    atoms.push(atom);
    if (isLast?.(atom)) break;
    offset = atom.endOffset;
  }
  return atoms;
}

/** Descends from `parent` through the first atom of each type in `path` that has a body. */
export async function findAtom(
  file: ByteSource,
  parent: AtomList,
  [type, ...remainingPath]: readonly string[],
): Promise<Atom | null> {
  const isMatch = (atom: Atom): boolean => atom.type === type && atom.endOffset > atom.bodyOffset;
  const atom = (await listAtoms(file, parent, isMatch)).find(isMatch);
  if (!atom) return null;
  return remainingPath.length === 0 ? atom : findAtom(file, atom, remainingPath);
}
