import express from 'express';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod } from 'node:fs/promises';
import { createServer } from 'node:http';
import { expect, onTestFinished, vi } from 'vitest';
import {
  closeServer,
  findFreePort,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../../dev/node/loopbackServer';
import { createTestDirectory } from '../harness/testDirectory';

const SOURCE_PASSWORD = 'test-source';
const STARTUP_TIMEOUT_MS = 60_000;
const LIVE_TONE_INPUT = '-loglevel error -nostdin -re -f lavfi -i sine'.split(' ');

/** The process is killed after the test. */
async function startProcess(command: string, args: string[]) {
  const child = spawn(command, args, { stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
}

function waitForStatus(url: string, expectedStatus: number) {
  return vi.waitFor(async () => {
    const response = await fetch(url);
    await response.body?.cancel();
    expect(response.status).toBe(expectedStatus);
  }, STARTUP_TIMEOUT_MS);
}

function buildIcecastConfig(port: number, directoryPath: string) {
  // Icecast refuses to run as root.
  const security =
    process.getuid?.() === 0
      ? '<changeowner><user>nobody</user><group>nogroup</group></changeowner>'
      : '';
  return `<icecast>
    <authentication><source-password>${SOURCE_PASSWORD}</source-password></authentication>
    <listen-socket><port>${port}</port><bind-address>${LOOPBACK_HOST}</bind-address></listen-socket>
    <paths><logdir>${directoryPath}</logdir><webroot>/usr/share/icecast2/web</webroot><adminroot>/usr/share/icecast2/admin</adminroot></paths>
    <logging><accesslog>-</accesslog><errorlog>-</errorlog></logging>
    <security>${security}</security>
  </icecast>`;
}

/** Starts Icecast with one mount, to which ffmpeg sends a tone in the container `format`. */
export async function startIcecast({ format = 'mp3', contentType = 'audio/mpeg' } = {}) {
  const port = await findFreePort();
  const host = `${LOOPBACK_HOST}:${port}`;
  const url = `http://${host}/live`;
  const directory = await createTestDirectory();
  await chmod(directory.rootPath, 0o755);
  await directory.writeFile('icecast.xml', buildIcecastConfig(port, directory.rootPath));
  await startProcess('icecast2', ['-c', directory.resolvePath('icecast.xml')]);
  await waitForStatus(url, 404);

  const mountUrl = `icecast://source:${SOURCE_PASSWORD}@${host}/live`;
  await startProcess('ffmpeg', [
    ...LIVE_TONE_INPUT,
    '-f',
    format,
    '-content_type',
    contentType,
    mountUrl,
  ]);
  await waitForStatus(url, 200);

  async function setStreamTitle(song: string) {
    const query = new URLSearchParams({ mount: '/live', mode: 'updinfo', charset: 'UTF-8', song });
    await fetch(`http://${host}/admin/metadata?${query}`, {
      headers: { Authorization: `Basic ${btoa(`source:${SOURCE_PASSWORD}`)}` },
    });
  }

  return { url, setStreamTitle };
}

/** Serves a live HLS stream that ffmpeg writes to `playlistName`, and resolves with its URL. */
export async function startHlsStream(playlistName: string) {
  const directory = await createTestDirectory();
  const playlistPath = directory.resolvePath(playlistName);
  await startProcess('ffmpeg', [...LIVE_TONE_INPUT, '-f', 'hls', '-hls_time', '1', playlistPath]);
  const serveFiles = express.static(directory.rootPath, {
    setHeaders(response, path) {
      if (path === playlistPath) response.setHeader('Content-Type', 'application/x-mpegURL');
    },
  });
  const server = createServer(express().use(serveFiles));
  const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}/${playlistName}`;
  onTestFinished(() => closeServer(server));
  await waitForStatus(url, 200);
  return url;
}
