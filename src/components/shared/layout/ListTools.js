import { StyleSheet, View } from 'react-native';

import { GAP } from '#constants/sizes';

/** What stays in place above a list: its search box, filters and notices. */
export default function ListTools({ children }) {
  return <View style={styles.tools}>{children}</View>;
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: GAP.medium, paddingTop: GAP.small, gap: GAP.tiny },
});
