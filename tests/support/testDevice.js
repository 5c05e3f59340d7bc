import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import createMemoryFiles from '../../dev/standIns/memoryFiles';
import { createNotifier, createPhotoFiles, createSecrets } from '../../dev/standIns/smallParts';
import jpegOf from './jpeg';

function Viewfinder({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }) }));
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  return <View testID="viewfinder" {...props} />;
}

function Calendar(props) {
  return <View testID="calendar" {...props} />;
}

/** A phone made of stand-ins, around a real SQLite connection. `shared` lists the files it sent. */
export default function createTestDevice(connection, { language = 'en', signIn = null } = {}) {
  const shared = [];
  const files = createMemoryFiles(({ parts, ...file }) =>
    shared.push({ ...file, text: parts.join('') }),
  );

  return {
    shared,
    appVersion: '1.0.0',
    openSqlite: jest.fn(async () => connection),
    Calendar,
    camera: {
      Viewfinder,
      askToAllow: jest.fn(async () => true),
      isAllowed: jest.fn(async () => true),
      tick: jest.fn(),
    },
    crashes: { report: jest.fn() },
    files: { ...files, pick: jest.fn(async () => null) },
    links: { open: jest.fn(async (url) => void new URL(url)), openSettings: jest.fn() },
    locale: { language: () => language, setDirection: jest.fn() },
    notifier: createNotifier(),
    photoFiles: createPhotoFiles(),
    pictures: {
      pickFromGallery: jest.fn(async () => 'file:///gallery.jpg'),
      toSmallJpeg: async () => jpegOf(800, 600),
      captureView: async () => files.hold('picture'),
    },
    printer: {
      readFont: async () => '',
      makePdf: jest.fn(async ({ html }) => files.hold(html)),
      print: jest.fn(async (uri) => void files.partsOf(uri)),
    },
    secrets: createSecrets(),
    signIn,
  };
}
