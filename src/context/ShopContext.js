import { createContext, useContext } from 'react';

export const ShopContext = createContext(null);

/** The `shop`'s settings (null before set-up) and this phone's `preferences`. */
export function useShop() {
  return useContext(ShopContext);
}
