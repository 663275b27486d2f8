import fs from 'node:fs';
import { dirname } from 'node:path';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fakeDisk } from './disk.fake';

const abortControllersByTaskId = new Map();

function emitEvent(name, body) {
  DeviceEventEmitter.emit(name, Platform.OS === 'ios' ? JSON.stringify(body) : body);
}

/** Header names keep the server's letter case, which `fetch` discards. */
function describeResponse(taskId, url, response) {
  const entries = [...response.headers].map(([name, value]) => [name.toUpperCase(), value]);
  const redirects = response.redirected ? [url, response.url] : [url];
  return { taskId, status: response.status, headers: Object.fromEntries(entries), redirects };
}

/** Writes the body for any status, and leaves the partial file after a failure. */
async function writeResponse({ path, overwrite = true }, taskId, url, requestOptions) {
  const response = await fetch(url, requestOptions);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, '', { flag: overwrite ? 'w' : 'a' });
  emitEvent('ReactNativeBlobUtilState', describeResponse(taskId, url, response));

  const total = Number(response.headers.get('content-length') ?? -1);
  let byteCount = 0;
  for await (const chunk of response.body) {
    requestOptions.signal.throwIfAborted();
    // iOS ignores a failed write.
    if (!fakeDisk.isFull) fs.appendFileSync(path, chunk);
    else if (Platform.OS === 'android') throw new Error('ENOSPC');
    byteCount += chunk.length;
    emitEvent('ReactNativeBlobUtilProgress', { taskId, total, written: total < 0 ? 0 : byteCount });
  }
}

export const FETCH_METHODS = {
  fetchBlob(options, taskId, method, url, headers, _body, callback) {
    const abortController = new AbortController();
    abortControllersByTaskId.set(taskId, abortController);
    writeResponse(options, taskId, url, { method, headers, signal: abortController.signal }).then(
      () => callback(null, 'path', options.path),
      () => callback('Download interrupted.'),
    );
  },
  fetchBlobForm() {},
  enableProgressReport() {},
  cancelRequest: (taskId) => abortControllersByTaskId.get(taskId).abort(),
};
