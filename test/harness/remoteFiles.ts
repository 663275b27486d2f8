import type { Core } from '@linnet/core';
import { getParentPath } from '@linnet/core/text';
import { expect } from 'vitest';
import { createLocation } from './testServer';

interface BrowsedServer {
  core: Core;
  serverId: string;
}

/** Reads one file as the server browser does before it streams it. Resolves with its track id. */
export async function resolveRemoteFile({ core, serverId }: BrowsedServer, path: string) {
  const directoryPath = getParentPath(path);
  const contents = await core.remoteBrowser.listDirectory(serverId, createLocation(directoryPath));
  const [trackId] = await core.remoteBrowser.resolveTrackIds(serverId, {
    directoryPath,
    trackFiles: contents.trackFiles.filter(({ audio }) => audio.path === path),
    isInLibrary: false,
  });
  return trackId;
}

/** Downloads one file from the server browser, and waits until its track has a file on the phone. */
export async function downloadRemoteFile(server: BrowsedServer, path: string) {
  const { downloads, library } = server.core;
  const trackId = await resolveRemoteFile(server, path);
  await downloads.startDownloads(await downloads.planDownloads([trackId]));
  await expect
    .poll(() => library.getTrack(trackId), { interval: 5 })
    .toSatisfy((track) => track.sourceType !== 'webdav' || track.localCopyPath !== null);
  return trackId;
}
