import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const OUTGOING = 'Outgoing';
// Where the pickers, the camera and the printer leave their copies.
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera', 'Print'];

function outgoingFile(name) {
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function removeFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

function readPart(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export default {
  /** The chosen file as `{ name, size, read }`, or null. */
  async pick() {
    // Android greys CSV files out when asked for text/csv.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    const read = async (offset, length) => readPart(file, offset, length);
    return { name: assets[0].name, size: file.size, read };
  },

  /** An empty file, to fill and then share. */
  create(name) {
    const file = outgoingFile(name);
    file.create({ overwrite: true });
    return { uri: file.uri, append: (text) => file.write(text, { append: true }) };
  },

  /** Gives a file that a library made the name its receiver should see, and returns its new uri. */
  async rename(uri, name) {
    const named = outgoingFile(name);
    await new File(uri).move(named, { overwrite: true });
    return named.uri;
  },

  share: (uri, mimeType) => shareAsync(uri, { mimeType }),

  clearOutgoing: () => removeFolder(OUTGOING),
  clearCache: () => [OUTGOING, ...LIBRARY_FOLDERS].forEach(removeFolder),
};
