import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashGuard from '#components/recovery/CrashGuard';
import Recovery from '#components/recovery/Recovery';
import { Toasts } from '#components/shared/index';
import { PaletteProvider } from '#context/PaletteContext';
import { PartsContext } from '#context/PartsContext';
import { ShopContext } from '#context/ShopContext';
import { WordingProvider } from '#context/WordingContext';
import useStartUp from '#hooks/useStartUp';
import ShopNavigator from '#navigation/ShopNavigator';

/** Tarazu, running on the device parts it is handed: see src/device/index.js. */
export default function App({ device }) {
  const { parts, settings, error, retry } = useStartUp(device);

  return (
    <SafeAreaProvider>
      <PaletteProvider theme={settings?.preferences.theme ?? 'system'}>
        <WordingProvider
          language={settings?.preferences.language ?? device.locale.language()}
          currency={settings?.shop?.currency ?? 'PKR'}
          onDirection={settings && device.locale.setDirection}
        >
          <StatusBar style="light" />
          {error && <Recovery error={error} onRetry={retry} />}
          {parts && (
            <CrashGuard onCrash={device.crashes.report}>
              <PartsContext value={parts}>
                <ShopContext value={settings}>
                  <ShopNavigator />
                </ShopContext>
              </PartsContext>
            </CrashGuard>
          )}
          <Toasts />
        </WordingProvider>
      </PaletteProvider>
    </SafeAreaProvider>
  );
}
