import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import type { PickedFile } from '@linnet/core/platform';
import { classifyOpenedFiles } from '@linnet/core/scanner';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { openScreen } from '../../navigation/openScreen';
import { runWhenPremium } from '../../navigation/runWhenPremium';
import { waitUntilImportEnds } from '../../stores/importStore';
import { readStationList } from '../../stores/stationImportStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { runImportInSheet } from './openImportSheet';

const runSerially = pLimit(1);

async function importAndPlay(core: Core, files: PickedFile[]): Promise<void> {
  function playTracks(trackIds: string[]): void {
    const list = createPlayableList('Opened files', trackIds.map(createTrackReference));
    if (trackIds.length > 0) core.playback.playListFrom(list, 0);
  }

  await waitUntilImportEnds();
  await runImportInSheet(core, (options) =>
    core.scanner.importFiles(files, { ...options, onTracksImported: playTracks }),
  );
}

async function openFiles(core: Core, files: PickedFile[]): Promise<void> {
  const opened = await classifyOpenedFiles(core.services.fileStorage, files);
  switch (opened.kind) {
    case 'music':
      await importAndPlay(core, opened.files);
      break;
    case 'backup':
      openScreen('Restore', opened.file);
      break;
    case 'stationList':
      runWhenPremium(core, () => {
        readStationList(core, opened.file);
        openScreen('StationImport');
      });
  }
}

/** Handles Open in Linnet. Files wait until `isNavigationReady`. */
export function useOpenedFiles(isNavigationReady: boolean): void {
  const core = useCore();
  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return core.services.documentPicker.subscribeToOpenedFiles((files) => {
      runSerially(openFiles, core, files).catch(showErrorToast);
    });
  }, [core, isNavigationReady]);
}
