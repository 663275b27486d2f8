import { expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { createTestLibrary } from '../../../../../test/harness/testCore';

it('announces the changed storage after Cleanup has deleted a cover', async () => {
  const { core, directory, storage } = await createTestLibrary({
    'a.flac': buildFlacFile({}, { cover: await buildImage('red') }),
  });
  await directory.deletePath('a.flac');
  await core.cleanup.checkSources();
  const coversByTopic = new Map();
  core.events.on('dataChanged', (topic) => coversByTopic.set(topic, storage.listNames('artwork')));

  await core.cleanup.removeMissingTracks({ protectOnCleanup: true });

  expect(coversByTopic.get('storage')).toEqual([]);
});
