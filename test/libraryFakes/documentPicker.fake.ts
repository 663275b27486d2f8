import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { CONTENT_URI_PREFIX, fakeDisk } from './blobUtil.fake';
import { installNativeModule } from './nativeBridge';

/** Stands for the user's choice in the save dialog, and receives the file that is saved there. */
export const saveDialog = jest.fn();

function showSaveDialog(sourceUri: string, name = basename(fileURLToPath(sourceUri))) {
  return saveDialog({ name, text: readFileSync(fileURLToPath(sourceUri), 'utf8') });
}

export const nativePicker = installNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  // Android shows its dialog in `saveDocument`. iOS shows it in `writeDocuments` and ignores `fileName`.
  saveDocument: async ({ sourceUris, fileName }) => showSaveDialog(sourceUris[0], fileName),
  writeDocuments: async (options) => [
    Platform.OS === 'ios' ? await showSaveDialog(options.sourceUris[0]) : options,
  ],
});

/** Creates a file outside the app's storage, and describes it as the current OS's picker does. */
export function createPickedDocument(name: string, content: string | Uint8Array) {
  const path = join(fakeDisk.cachePath, name);
  writeFileSync(path, content);
  const { href, pathname } = pathToFileURL(path);
  const uri = Platform.OS === 'ios' ? href : CONTENT_URI_PREFIX + pathname;
  return { name, uri, size: content.length };
}
