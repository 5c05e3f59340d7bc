import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FONT_FILES } from '#constants/fonts';
import openDatabase from '#db/openDatabase';
import watch from '#db/watch';
import createCartStore from '#hooks/pos/createCartStore';
import { reopenCart } from '#services/carts';
import { getSettings } from '#services/shop';
import createSync from '#services/sync/createSync';

async function startUp(device) {
  const [db] = await Promise.all([
    device.openSqlite().then(openDatabase),
    loadAsync({ ...FONT_FILES, ...Ionicons.font }),
  ]);
  const cart = createCartStore(db, await reopenCart(db));
  const sync = createSync(db, device);
  return { parts: { db, device, cart, sync }, settings: await getSettings(db) };
}

/** Opens the shop. Gives the app's `parts` and live `settings`, or an `error` and `retry`. */
export default function useStartUp(device) {
  const [state, setState] = useState({});
  const { parts, error } = state;

  const start = useCallback(() => {
    startUp(device).then(setState, (failure) => {
      device.crashes.report(failure);
      setState({ error: failure });
    });
  }, [device]);
  useEffect(start, [start]);

  useEffect(() => {
    if (parts || error) hideAsync();
  }, [parts, error]);

  useEffect(() => {
    if (!parts) return undefined;
    const show = (result) => {
      if (result.error) device.crashes.report(result.error);
      else setState({ parts, settings: result.data });
    };
    return watch(parts.db, () => getSettings(parts.db), show).stop;
  }, [device, parts]);

  return { ...state, retry: start };
}
