/** The accounts that stand in for Google. Each one's ID token is just its address. */
export const TEST_LOGINS = ['first-shop@example.test', 'second-shop@example.test'];

export const DEV_SERVER_PORT = 4000;
