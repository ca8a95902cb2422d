import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both systems. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const files = {
  async pickFile() {
    // Providers disagree on the MIME type of a CSV file, so no type is filtered out.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;

    // The size comes from the copy, because an Android provider may report none.
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.bytes() };
  },

  /**
   * Resolves when the share sheet closes, also after a cancel. The file stays in the cache, because
   * the receiving app may read it later.
   */
  async shareFile({ name, text, mimeType }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async deletePickedFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },

  async deleteCachedFiles() {
    [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].forEach(deleteCacheDirectory);
  },
};
