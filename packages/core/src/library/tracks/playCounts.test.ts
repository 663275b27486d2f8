import { expect, it } from 'vitest';
import { createTestPlayback } from '../../../../../test/harness/testPlayback';

it('counts each play of a track', async () => {
  const { core, finishItem, getItemId, playTitles } = await createTestPlayback();
  await playTitles(['A', 'A']);

  await finishItem();
  await finishItem();

  expect(await core.library.getTrack(getItemId('A'))).toMatchObject({
    playCount: 2,
    lastPlayedAt: new Date().toISOString(),
  });
});

it('does not count a track that was replaced before it was heard', async () => {
  const { core, getItemId, playTitles } = await createTestPlayback();
  await playTitles(['A']);

  await playTitles(['B']);

  expect(await core.library.getTrack(getItemId('A'))).toMatchObject({
    playCount: 0,
    lastPlayedAt: null,
  });
});
