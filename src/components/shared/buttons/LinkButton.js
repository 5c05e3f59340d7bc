import { StyleSheet } from 'react-native';

import { GAP, TOUCH_TARGET } from '#constants/sizes';

import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

const SLOP = 6;

/** A small action that is only its words and an icon. */
export default function LinkButton({ label, icon, tone = 'accent', ...props }) {
  return (
    <Tappable label={label} hitSlop={SLOP} style={styles.link} {...props}>
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={18} tone={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.tiny,
    minHeight: TOUCH_TARGET - 2 * SLOP,
  },
  label: { flexShrink: 1 },
});
