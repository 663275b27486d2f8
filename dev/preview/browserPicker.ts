import type { DocumentPicker, PickedFile } from '@linnet/core/platform';
import { uploadPickedFile } from './deviceClient';

function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'multiple' | 'webkitdirectory'>>,
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', hidden: true },
      options,
    );
    function finishChoice(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });
}

/** A browser does not reveal paths, so picked files are copied to the previewed phone. */
export function createBrowserPicker({
  pickedUri,
  pickedDirectory,
}: {
  pickedUri: string;
  pickedDirectory: string;
}): DocumentPicker {
  async function copyFile(file: File): Promise<PickedFile> {
    const path = crypto.randomUUID();
    await uploadPickedFile(file, path);
    return { name: file.name, size: file.size, uri: `${pickedUri}/${path}` };
  }

  return {
    async pickFiles({ allowMultiple }) {
      return Promise.all((await chooseFiles({ multiple: allowMultiple })).map(copyFile));
    },
    async pickDirectory() {
      const files = await chooseFiles({ webkitdirectory: true });
      for (const file of files) await uploadPickedFile(file, file.webkitRelativePath);
      const directoryName = files[0]?.webkitRelativePath.split('/')[0];
      return directoryName === undefined
        ? null
        : { bookmark: `${pickedDirectory}/${directoryName}` };
    },
    subscribeToOpenedFiles: () => () => undefined,
    saveTextFile({ name, text }) {
      const href = URL.createObjectURL(new Blob([text]));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
      return Promise.resolve(true);
    },
  };
}
