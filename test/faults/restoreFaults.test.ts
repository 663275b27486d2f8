import { isDeepStrictEqual } from 'node:util';
import { createCore, type Core } from '@linnet/core';
import { expect, it } from 'vitest';
import { linkTrack } from '../harness/libraryLinks';
import { buildTaggedFiles } from '../harness/taggedLibrary';
import { createBackupText, previewBackupText, readUserData } from '../harness/testBackup';
import { createTestCore, createTestLibrary, findTrack } from '../harness/testCore';
import { injectWriteFault, type WriteFault } from './injectWriteFault';

const FILES = buildTaggedFiles({ 'Tide/01.flac': { title: 'Ebb', artist: 'Ana', album: 'Tide' } });

/** Returns, for each write, whether restoring again after `fault` there gave the old phone's data. */
async function repeatRestoreAfterEachWrite(fault: WriteFault) {
  const oldPhone = await createTestLibrary(FILES);
  await linkTrack(oldPhone, (await findTrack(oldPhone.core, 'Ebb')).id);
  const { backup } = await previewBackupText(oldPhone, await createBackupText(oldPhone));
  const runRestore = (core: Core) => core.backup.restoreBackup(backup, { includesSettings: true });
  const results: boolean[] = [];
  for (;;) {
    const phone = await createTestCore();
    const injection = await injectWriteFault(phone.fakes, fault, results.length);
    await Promise.race([
      Promise.allSettled([createCore(injection.services).then(runRestore)]),
      injection.termination,
    ]);
    if (!injection.hasOccurred()) return results;

    const core = await phone.relaunchCore();
    await runRestore(core);
    await core.roots.addFolder(oldPhone.directory);
    results.push(isDeepStrictEqual(await readUserData(phone), await readUserData(oldPhone)));
  }
}

it.each<WriteFault>(['termination', 'full disk'])(
  'a second restore completes one that a %s stopped at any write',
  async (fault) => {
    const results = await repeatRestoreAfterEachWrite(fault);

    expect(results.length).toBeGreaterThan(3);
    expect(results).not.toContain(false);
  },
);
