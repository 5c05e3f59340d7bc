import { screen } from '@testing-library/react-native';

import { labelled, openApp, tap, text } from '../support/app';
import withServerProcess from '../support/serverProcess';
import { aProduct, openEmptyDatabase, openTestShop } from '../support/shop';

const server = withServerProcess();

test("check 11: a guest's five products appear on a second phone after both sign in", async () => {
  const names = ['Soap', 'Tea', 'Salt', 'Rice', 'Eggs'];
  const signIn = server.newAccount();
  const firstPhone = await openTestShop();
  for (const name of names) await aProduct(firstPhone, { name });
  await openApp(firstPhone, { signIn });
  await tap('Settings', 'Sign in with Google');
  await text(/^Up to date/);
  screen.unmount();

  await openApp(await openEmptyDatabase(), { signIn });
  await tap('Sign in with Google');

  for (const name of names) expect(await labelled(name)).toBeOnTheScreen();
});
