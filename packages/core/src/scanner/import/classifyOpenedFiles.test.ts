import { expect, it } from 'vitest';
import { createNodeFileStorage } from '../../../../../dev/node/nodeFileStorage';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { classifyOpenedFiles } from './classifyOpenedFiles';

it.each([
  ['Tide.flac', 'fLaC', 'music'],
  ['Linnet backup.JSON', '{}', 'backup'],
  ['songs.m3u', 'Ana/01.flac\nAna/02.flac', 'music'],
  ['server.m3u8', '#EXTM3U\n#EXTINF:180,Tide\nhttps://nas.test/Tide.flac', 'music'],
  ['mixed.m3u', '01.flac\n02.flac\nhttp://radio.test/jazz', 'music'],
  ['page.m3u', '<!DOCTYPE html>', 'music'],
  ['stations.m3u', '#EXTM3U\n#EXTINF:-1,Jazz\nhttp://radio.test/jazz.mp3', 'stationList'],
  ['listen.pls', '[playlist]\nFile1=http://radio.test/jazz\nLength1=-1', 'stationList'],
])('classifies %s with the text %j as %s', async (name, text, expectedKind) => {
  const directory = await createTestDirectory({ [name]: text });
  const fileStorage = createNodeFileStorage(directory.rootPath);

  const opened = await classifyOpenedFiles(fileStorage, [
    { name, uri: fileStorage.getUri(name), size: null },
  ]);

  expect(opened.kind).toBe(expectedKind);
});
