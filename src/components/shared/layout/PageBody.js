import { ScrollView, StyleSheet } from 'react-native';

import { GAP } from '#constants/sizes';

/** The scrolling middle of a page. */
export default function PageBody({ children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GAP.medium, gap: GAP.medium },
});
