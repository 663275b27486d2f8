import CRC32 from 'crc-32';
import type { DirectoryImages, SourceEntry, TrackFiles } from '../../sources';

const signaturesByImages = new WeakMap<DirectoryImages, string>();
const signaturesBySheets = new WeakMap<SourceEntry[], string>();

function computeVersionChecksum(files: readonly (SourceEntry | null | undefined)[]): string {
  const versions = files.flatMap((file) => (file ? [file.name, file.size, file.modifiedAt] : []));
  return versions.length === 0 ? '' : String(CRC32.str(versions.join('/')));
}

function getSheetSignature(sheets: SourceEntry[]): string {
  const signature = signaturesBySheets.get(sheets) ?? `+${computeVersionChecksum(sheets)}`;
  signaturesBySheets.set(sheets, signature);
  return signature;
}

/** Changes with the name, size or time of any sidecar. The artist image comes last. */
export function getSidecarSignature({ lyrics, cueSheets, images }: TrackFiles): string {
  const imageSignature =
    signaturesByImages.get(images) ??
    [images.coverGroups.flat(), [images.artistImage]].map(computeVersionChecksum).join('/');
  signaturesByImages.set(images, imageSignature);
  const sheetSignature = cueSheets ? getSheetSignature(cueSheets.sheets) : '';
  return `${computeVersionChecksum([lyrics])}${sheetSignature}/${imageSignature}`;
}

/** Ignores the artist image when the listing of `files` does not show whether there is one. */
export function hasSidecarSignature(files: TrackFiles, storedSignature: string | null): boolean {
  const signature = getSidecarSignature(files);
  if (files.images.artistImage === undefined)
    return storedSignature?.startsWith(signature) ?? false;
  return storedSignature === signature;
}
