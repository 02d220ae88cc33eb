import type { FilePicker } from '../filePicker';

function openFileChooser(): Promise<File | undefined> {
  // Safari on iOS fires no change event on an input that is not in the document.
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.hidden = true;
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    const file = await openFileChooser();
    if (!file) {
      return 'cancelled';
    }
    return file.size > maxBytes ? 'tooLarge' : { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
