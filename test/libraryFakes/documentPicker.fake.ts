import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { CONTENT_URI_PREFIX, fakeDisk } from './blobUtil.fake';
import { installNativeModule } from './nativeBridge';

export const nativePicker = installNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  pickDirectory: jest.fn(),
});

/** Creates a file outside the app's storage, and describes it as the current OS's picker does. */
export function createPickedDocument(name: string, content: string | Uint8Array) {
  const path = join(fakeDisk.cachePath, name);
  writeFileSync(path, content);
  const { href, pathname } = pathToFileURL(path);
  const uri = Platform.OS === 'ios' ? href : CONTENT_URI_PREFIX + pathname;
  return { name, uri, size: content.length };
}
