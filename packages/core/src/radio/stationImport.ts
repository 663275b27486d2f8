import type { CoreContext } from '../context';
import { throwIfAborted } from '../errors';
import { assertPremium } from '../premium';
import { processInChunks } from '../scheduling';
import type { StationDraft } from './Station';
import { saveWithPasswords } from './stationPasswords';
import type { ImportOptions } from './stationPreview';
import { buildStationInserts, buildStationRename } from './stationWrites';

/** Each chunk is one transaction, so an interrupted import keeps its work and can be repeated. */
async function saveInChunks(
  drafts: readonly StationDraft[],
  { signal, onProgress }: ImportOptions,
  saveChunk: (chunk: StationDraft[]) => Promise<void>,
): Promise<void> {
  let doneCount = 0;
  await processInChunks(drafts, async (chunk) => {
    throwIfAborted(signal);
    await saveChunk(chunk);
    doneCount += chunk.length;
    onProgress?.({ doneCount, totalCount: drafts.length });
  });
}

export async function importStations(
  context: CoreContext,
  drafts: readonly StationDraft[],
  options: ImportOptions = {},
): Promise<void> {
  assertPremium(context);
  await saveInChunks(drafts, options, (chunk) =>
    saveWithPasswords(context, chunk, (rows) =>
      context.database.executeBatch(buildStationInserts(rows)),
    ),
  );
}

export async function renameStations(
  context: CoreContext,
  drafts: readonly StationDraft[],
  options: ImportOptions = {},
): Promise<void> {
  assertPremium(context);
  await saveInChunks(drafts, options, (chunk) =>
    context.database.executeBatch(chunk.map(buildStationRename)),
  );
}
