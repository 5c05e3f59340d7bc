import { useEffect, useState } from 'react';

import { useParts } from '#context/PartsContext';
import onForeground from '#hooks/onForeground';

/** Asks for the camera. Null until answered; checked again on coming back from the settings. */
export default function useCameraPermission() {
  const { camera } = useParts().device;
  const [isAllowed, setIsAllowed] = useState(null);

  useEffect(() => {
    camera.askToAllow().then(setIsAllowed);
    return onForeground(() => camera.isAllowed().then(setIsAllowed));
  }, [camera]);

  return isAllowed;
}
