import { captureException, init } from '@sentry/react-native';

import withoutShopData from '#rules/crashReport';

const DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

export default {
  start() {
    init({
      dsn: DSN,
      enabled: Boolean(DSN),
      sendDefaultPii: false,
      // Breadcrumbs hold tapped labels and opened links, which carry names, phones and balances.
      maxBreadcrumbs: 0,
      beforeSend: withoutShopData,
    });
  },
  report: (error) => captureException(error),
};
