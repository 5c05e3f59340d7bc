import { nativeApplicationVersion } from 'expo-application';
import { openDatabaseAsync } from 'expo-sqlite';

import Calendar from '#device/Calendar';
import camera from '#device/camera';
import crashes from '#device/crashes';
import files from '#device/files';
import googleSignIn from '#device/googleSignIn';
import links from '#device/links';
import locale from '#device/locale';
import notifier from '#device/notifier';
import photoFiles from '#device/photoFiles';
import pictures from '#device/pictures';
import printer from '#device/printer';
import secrets from '#device/secrets';

/** Everything that Tarazu asks of the phone. `signIn` is null in a build with no server set. */
export default {
  appVersion: nativeApplicationVersion,
  openSqlite: () => openDatabaseAsync('tarazu.db'),
  Calendar,
  camera,
  crashes,
  files,
  links,
  locale,
  notifier,
  photoFiles,
  pictures,
  printer,
  secrets,
  signIn: googleSignIn,
};
