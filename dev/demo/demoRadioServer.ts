import express from 'express';
import { createServer } from 'node:http';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../node/loopbackServer';
import {
  DEMO_RADIO_LOGIN,
  DEMO_RADIO_PATHS,
  getDemoStations,
  type DemoStations,
} from './demoStations';
import { buildHlsPlaylist, buildHlsSegment } from './radio/hlsStream';
import { serveIcyStream } from './radio/icyStream';
import { loadRadioProgram } from './radio/radioProgram';

const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Icy-MetaData',
  'Access-Control-Expose-Headers': 'Icy-MetaInt',
  'Cache-Control': 'no-store',
};

export interface DemoRadioServer extends DemoStations {
  origin: string;
  /** Going off air drops every listener, and answers new requests with status 503. */
  setOnAir: (isOnAir: boolean) => void;
  close: () => Promise<void>;
}

function buildStationList({ hlsStation, icyStation }: DemoStations): string {
  return [
    '[playlist]',
    `File1=${hlsStation.url}`,
    `Title1=${hlsStation.name}`,
    'Title2=Entry without a URL',
    `File3=${icyStation.url}`,
    `Title3=${icyStation.name}`,
    'NumberOfEntries=3',
    'Version=2',
    '',
  ].join('\n');
}

/** Broadcasts the demo MP3 files on loopback. A `port` of 0 chooses a free one. */
export async function startDemoRadioServer({ port = 0 } = {}): Promise<DemoRadioServer> {
  const program = await loadRadioProgram();
  const app = express();
  const server = createServer(app);
  const origin = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, port)}`;
  const stations = getDemoStations(origin);
  const startedAtMs = performance.now();
  let isBroadcasting = true;

  app.use((_request, response, next) => {
    response.set(RESPONSE_HEADERS);
    if (isBroadcasting) next();
    else response.sendStatus(503);
  });
  app.get(DEMO_RADIO_PATHS.icy, (request, response) => serveIcyStream(program, request, response));
  app.get(DEMO_RADIO_PATHS.members, (request, response) => {
    const isSignedIn = request.headers.authorization === `Basic ${btoa(DEMO_RADIO_LOGIN)}`;
    if (isSignedIn) serveIcyStream(program, request, response);
    else response.set('WWW-Authenticate', 'Basic realm="Members"').sendStatus(401);
  });
  app.get(DEMO_RADIO_PATHS.hls, (_request, response) => {
    const playlist = buildHlsPlaylist(performance.now() - startedAtMs);
    response.type('application/vnd.apple.mpegurl').send(playlist);
  });
  app.get(/^\/segments\/(\d{1,9})\.mp3$/, (request, response) => {
    response.type('audio/mpeg').send(buildHlsSegment(program, Number(request.params[0])));
  });
  app.get(DEMO_RADIO_PATHS.stationList, (_request, response) => {
    response.type('audio/x-scpls').send(buildStationList(stations));
  });

  return {
    ...stations,
    origin,
    setOnAir(isOnAir) {
      isBroadcasting = isOnAir;
      if (!isOnAir) server.closeAllConnections();
    },
    close: () => closeServer(server),
  };
}
