import { createKeyLinks, forEachInChunks, groupByKey, mapInChunks } from '../../scheduling';
import { getLocationKey, listMatchKeys, type StoredFile } from '../matching/FileIdentity';
import type { ScannedFile } from '../reading/ScannedFile';
import { SAVE_BATCH_SIZE } from './ScanJob';

/** Splits `files` into batches, and keeps files that compete for a stored track in the same one. */
export async function planSaveBatches(
  files: readonly ScannedFile[],
  candidates: readonly StoredFile[],
): Promise<ScannedFile[][]> {
  const links = createKeyLinks();
  await forEachInChunks(candidates, (stored) =>
    links.linkKeys([stored.trackId, ...listMatchKeys(stored)]),
  );
  await forEachInChunks(files, (file) => links.linkKeys(listMatchKeys(file)));
  const linkedFiles = await mapInChunks(files, (file) => ({
    file,
    root: links.findRoot(getLocationKey(file)),
  }));

  const batches: ScannedFile[][] = [];
  await forEachInChunks(groupByKey(linkedFiles, ({ root }) => root).values(), (group) => {
    const groupFiles = group.map(({ file }) => file);
    const batch = batches.at(-1);
    if (batch && batch.length + group.length <= SAVE_BATCH_SIZE) batch.push(...groupFiles);
    else batches.push(groupFiles);
  });
  return batches;
}
