import { openDatabaseAsync } from 'expo-sqlite';

import { expo } from '../../app.json';
import locale from '../../src/device/locale';
import { createNotifier } from '../standIns/smallParts';
import Calendar from './Calendar';
import camera from './camera';
import { files, photoFiles, pictures, printer } from './media';
import { setDirection } from './Frame';

export { default as Frame } from './Frame';

/** The device parts of the browser preview. */
export default {
  appVersion: expo.version,
  openSqlite: () => openDatabaseAsync('tarazu.db'),
  Calendar,
  camera,
  crashes: { report: console.error },
  files,
  links: {
    open: async (url) => void window.open(url),
    openSettings: async () => window.alert("Allow this in the browser's site settings."),
  },
  locale: { ...locale, setDirection },
  notifier: createNotifier(),
  photoFiles,
  pictures,
  printer,
  secrets: {
    read: async (key) => localStorage.getItem(`secret:${key}`),
    write: async (key, text) => localStorage.setItem(`secret:${key}`, text),
    remove: async (key) => localStorage.removeItem(`secret:${key}`),
  },
};
