import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { GAP } from '#constants/sizes';

import Notice from '../cards/Notice';

const LAYOUTS = {
  notice: ({ text1, props }) => (
    <View style={styles.toast}>
      <Notice tone={props.tone}>{text1}</Notice>
    </View>
  ),
};

/** Where the brief messages of useToast appear. */
export default function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={insets.top + GAP.small} visibilityTime={3000} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: GAP.medium, pointerEvents: 'none' },
});
