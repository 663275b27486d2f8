// Usage: inspect play URL --seconds N [--fingerprint SHA256]
// A URL carries its credentials. --fingerprint trusts a self-signed certificate.
import { parseArgs } from 'node:util';
import {
  listenToItems,
  listTracksInAlbumOrder,
  runWithHeadlessPhone,
} from '../../headlessPlayer/headlessPhone';
import type { ListeningReport } from '../../headlessPlayer/listeningLog';
import { buildNativeProxy } from '../../mediaProxy/buildNativeProxy';
import { prepareServerScan, scanLibrary } from '../scans';

const USAGE = 'usage: play URL --seconds N [--fingerprint SHA256]';
const MAX_SECONDS = 86_400;

export async function runCommand(args: string[]): Promise<ListeningReport> {
  const { values: options, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { seconds: { type: 'string' }, fingerprint: { type: 'string' } },
  });
  const [url] = positionals;
  if (url === undefined || positionals.length > 1 || options.seconds === undefined)
    throw new Error(USAGE);
  const seconds = Number(options.seconds);
  if (!(seconds > 0 && seconds <= MAX_SECONDS))
    throw new Error(
      `--seconds must be above 0 and at most ${MAX_SECONDS}, received "${options.seconds}"`,
    );

  return runWithHeadlessPhone({ proxyPath: await buildNativeProxy() }, async (phone) => {
    await scanLibrary(await prepareServerScan(phone.core, url, options.fingerprint));
    const items = await listTracksInAlbumOrder(phone.core);
    if (items.length === 0) throw new Error('the server has no songs');
    const report = await listenToItems(phone, items, seconds * 1000);
    if (report.startDelayMs !== null) return report;
    const { errorCode } = phone.core.playback.store.getState();
    throw new Error(
      errorCode ? `playback failed with ${errorCode}` : `no audio within ${seconds} s`,
    );
  });
}
