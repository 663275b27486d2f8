import { expect, it } from 'vitest';
import {
  createBackupText,
  previewBackupText,
  restoreBackupText,
} from '../../../../../test/harness/testBackup';
import { createTestCore } from '../../../../../test/harness/testCore';
import { LinnetError } from '../../errors';
import type { SoundSettings } from '../../settings';

const GAINS_DB = [6, 3.5, 0, 0, 0, 0, 0, 0, 0, -12];
const CAR_PRESET = { name: 'Car', gainsDb: GAINS_DB };
const SOUND_SETTINGS: SoundSettings = {
  isEqualizerEnabled: true,
  equalizerGainsDb: GAINS_DB,
  equalizerPresets: [CAR_PRESET],
  levelingMode: 'album',
  levelingPreampDb: -3,
};

async function createSoundBackup() {
  const oldPhone = await createTestCore();
  await oldPhone.core.settings.updateSettings(SOUND_SETTINGS);
  return createBackupText(oldPhone);
}

it('restores the equalizer, its presets and volume leveling', async () => {
  const phone = await createTestCore();

  await restoreBackupText(phone, await createSoundBackup());

  expect(phone.core.settings.store.getState()).toMatchObject(SOUND_SETTINGS);
});

it.each([true, false])('merges presets when includesSettings is %s', async (includesSettings) => {
  const phone = await createTestCore();
  const ownPreset = { name: 'Earbuds', gainsDb: GAINS_DB };
  await phone.core.playback.saveEqualizerPreset(ownPreset);

  await restoreBackupText(phone, await createSoundBackup(), { includesSettings });

  expect(phone.core.settings.store.getState().equalizerPresets).toEqual([ownPreset, CAR_PRESET]);
});

it('refuses a backup with a gain that is out of range', async () => {
  const text = (await createSoundBackup()).replace('-12]', '-120]');

  await expect(previewBackupText(await createTestCore(), text)).rejects.toThrow(LinnetError);
});
