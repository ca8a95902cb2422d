import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../src/services/files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'setlight.json', text: '{"version":1}', mimeType: 'application/json' };

async function writeCachedFile(directoryName, text) {
  const file = new File(Paths.cache, directoryName, 'copy.csv');
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  return file;
}

beforeEach(() => {
  getDocumentAsync.mockReset();
  shareAsync.mockReset();
});

test('gives null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('offers files of every type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('gives the name, size and bytes of a file whose provider reports no size', async () => {
  const { uri } = await writeCachedFile('DocumentPicker', 'a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'log.csv', uri }] });

  const { name, size, readBytes } = await files.pickFile();

  expect([name, size, [...(await readBytes())]]).toEqual(['log.csv', 3, [97, 44, 98]]);
});

test('writes the whole file before it opens the share sheet', async () => {
  shareAsync.mockImplementation((uri) => new File(uri).textSync());

  await files.shareFile(BACKUP);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/setlight\.json$/), {
    mimeType: 'application/json',
  });
  expect(shareAsync).toHaveLastReturnedWith('{"version":1}');
});

test('replaces an earlier export of the same name', async () => {
  await files.shareFile(BACKUP);

  await files.shareFile({ ...BACKUP, text: '{}' });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{}');
});

test('rejects when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(files.shareFile(BACKUP)).rejects.toThrow('No activity');
});

test('deletes exports and picked copies, and nothing else in the cache', async () => {
  await files.shareFile(BACKUP);
  const exportFile = new File(shareAsync.mock.lastCall[0]);
  const pickedFile = await writeCachedFile('DocumentPicker', 'a,b');
  const otherFile = await writeCachedFile('fonts', 'a,b');

  await files.deleteCachedFiles();

  expect([exportFile.exists, pickedFile.exists, otherFile.exists]).toEqual([false, false, true]);
});

test('deletes a picked copy and keeps an export that another app may still read', async () => {
  await files.shareFile(BACKUP);
  const exportFile = new File(shareAsync.mock.lastCall[0]);
  const pickedFile = await writeCachedFile('DocumentPicker', 'a,b');

  await files.deletePickedFiles();

  expect([exportFile.exists, pickedFile.exists]).toEqual([true, false]);
});

test('resolves when no cached file is left to delete', async () => {
  await files.deleteCachedFiles();

  await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
});
