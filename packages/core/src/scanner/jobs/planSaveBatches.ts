import { createKeyLinks, forEachInChunks } from '../../scheduling';
import {
  getLocationKey,
  listMatchKeys,
  type FileIdentity,
  type StoredFile,
} from '../matching/FileIdentity';
import { SAVE_BATCH_SIZE } from './ScanJob';

/** Splits `files` into batches, and keeps files that compete for a stored track in the same one. */
export async function planSaveBatches<File extends FileIdentity>(
  files: readonly File[],
  candidates: readonly StoredFile[],
): Promise<File[][]> {
  const links = createKeyLinks();
  await forEachInChunks(candidates, (stored) =>
    links.linkKeys([stored.trackId, ...listMatchKeys(stored)]),
  );
  await forEachInChunks(files, (file) => links.linkKeys(listMatchKeys(file)));
  const groupsByRoot = new Map<string, File[]>();
  await forEachInChunks(files, (file) => {
    const root = links.findRoot(getLocationKey(file));
    const group = groupsByRoot.get(root) ?? [];
    group.push(file);
    groupsByRoot.set(root, group);
  });

  const batches: File[][] = [];
  await forEachInChunks(groupsByRoot.values(), (group) => {
    const batch = batches.at(-1);
    if (batch && batch.length + group.length <= SAVE_BATCH_SIZE) batch.push(...group);
    else batches.push(group);
  });
  return batches;
}
