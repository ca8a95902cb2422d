import { readDevSettings } from './devSettings';

const downloadUrls = [];

function throwIfFailing(method) {
  if (readDevSettings().isFileAccessFailing) throw new Error(`Simulated failure of ${method}`);
}

function openFileDialog() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The file service: a file dialog replaces the picker, and a download the share sheet. */
export const browserFiles = {
  async pickFile() {
    throwIfFailing('pickFile');
    const file = await openFileDialog();
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  },
  async shareFile({ name, text, mimeType }) {
    throwIfFailing('shareFile');
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    downloadUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  // A browser makes no copy of a picked file.
  async deletePickedFiles() {},
  async deleteCachedFiles() {
    downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
