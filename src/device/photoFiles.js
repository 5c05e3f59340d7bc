import { Directory, File, Paths } from 'expo-file-system';

// Only a photo's name is ever stored, because iOS moves the app's folder at each update.
const folder = () => new Directory(Paths.document, 'photos');
const photo = (name) => new File(folder(), name);

export default {
  uriOf: (name) => photo(name).uri,
  names: () => (folder().exists ? folder().list() : []).map((file) => file.name),
  read: (name) => photo(name).bytes(),
  remove: (name) => photo(name).delete(),

  write(name, bytes) {
    photo(name).create({ intermediates: true });
    photo(name).write(bytes);
  },

  /** The photo as React Native's FormData takes it. */
  formPart: (name) => ({ uri: photo(name).uri, name, type: 'image/jpeg' }),
};
