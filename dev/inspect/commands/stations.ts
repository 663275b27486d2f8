import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { StationInput } from '@linnet/core/radio';
import { runWithPremiumCore } from '../../node/runWithPremiumCore';

/** Lists the stations that the import preview shows for an M3U or PLS file. */
export async function runCommand(args: string[]): Promise<StationInput[]> {
  const [filePath] = args;
  if (filePath === undefined || args.length > 1) throw new Error('usage: inspect stations FILE');
  const { size } = await stat(filePath);
  const file = { name: basename(filePath), uri: pathToFileURL(filePath).href, size };
  const { entries } = await runWithPremiumCore(({ radio }) => radio.previewStationList(file));
  return entries.map(({ name, url }) => ({ name, url }));
}
