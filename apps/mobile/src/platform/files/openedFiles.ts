import type { DocumentPicker, PickedFile } from '@linnet/core/platform';
import NativeOpenedFiles from '@linnet/platform-modules/NativeOpenedFiles';

/** `retainFiles` must not reject. */
export function createOpenedFilesSubscriber(
  retainFiles: (files: PickedFile[]) => Promise<PickedFile[]>,
): DocumentPicker['subscribeToOpenedFiles'] {
  /** Outlives a subscriber, because Android unmounts the screens while playback continues. */
  let pendingFiles: Promise<PickedFile[]> | null = null;

  async function waitForFiles(): Promise<PickedFile[]> {
    const files = await NativeOpenedFiles.waitForFiles();
    return retainFiles(files.map((file) => ({ ...file, size: null })));
  }

  async function forwardFiles(
    listener: (files: PickedFile[]) => void,
    signal: AbortSignal,
  ): Promise<void> {
    for (;;) {
      pendingFiles ??= waitForFiles();
      const files = await pendingFiles;
      if (signal.aborted) return;
      pendingFiles = null;
      listener(files);
    }
  }

  return (listener) => {
    const abortController = new AbortController();
    void forwardFiles(listener, abortController.signal);
    return () => abortController.abort();
  };
}
