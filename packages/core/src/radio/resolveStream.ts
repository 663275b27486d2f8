import { runInBackground, type CoreContext } from '../context';
import { assertPremium } from '../premium';
import { probeStream } from './probeStream';
import { resolvePlaylist, type StationStream } from './resolvePlaylist';
import type { Station } from './Station';
import { readStationPassword } from './stationPasswords';
import { selectIsPlaylist } from './stationRepository';
import { updateStreamFormat } from './stationWrites';
import { getFormatFromUrl } from './streamFormat';
import {
  createFollowingRequest,
  createStreamRequest,
  sendStreamRequest,
  type StreamRequest,
} from './streamRequest';

/** Probes a station of unknown kind and stores the result, so its next start needs no probe. */
async function checkIsPlaylist(
  context: CoreContext,
  station: Station,
  request: StreamRequest,
): Promise<boolean> {
  const { database, services } = context;
  if (getFormatFromUrl(station.url).isPlaylist) return true;
  if (station.kind !== 'unknown') return selectIsPlaylist(database, station.id);

  const format = await probeStream(services.streamProbe, request);
  runInBackground(context, updateStreamFormat(database, station, format));
  return format.isPlaylist;
}

export async function resolveStream(
  context: CoreContext,
  station: Station,
): Promise<StationStream> {
  assertPremium(context);
  const { streamProbe } = context.services;
  const request = createStreamRequest(station.url, await readStationPassword(context, station.id));
  const stream = (await checkIsPlaylist(context, station, request))
    ? await resolvePlaylist(streamProbe, request)
    : { ...request, isHls: station.kind === 'hls' };
  if (stream.authorization === undefined) return stream;

  // The player cannot report a rejected password, and would be reconnected without end.
  const { finalUrl } = await sendStreamRequest(streamProbe, stream, 0);
  return { ...createFollowingRequest(stream, finalUrl), isHls: stream.isHls };
}
