import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import withDemoShop from './demo/withDemoShop';
import TestLoginSheet, { testSignIn } from './TestLoginSheet';

// A phone gets its real parts, all but sign-in. Neither side can load the other's.
const { default: parts, Frame = ({ children }) => children } =
  Platform.OS === 'web' ? require('./browser/index') : require('../src/device/index');

const signedParts = { ...parts, signIn: testSignIn };
const isDemo = process.env.EXPO_PUBLIC_DEMO || globalThis.location?.search === '?demo';
const device = isDemo ? withDemoShop(signedParts) : signedParts;

registerRootComponent(function DevTarazu() {
  return (
    <Frame>
      <App device={device} />
      <TestLoginSheet />
    </Frame>
  );
});
