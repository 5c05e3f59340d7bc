import { usePalette } from '#context/PaletteContext';
import { hasUrdu } from '#rules/text';

import MixedText from './MixedText';

const VARIANTS = {
  hero: { size: 32, weight: 'heavy' },
  title: { size: 22, weight: 'heavy' },
  section: { size: 18, weight: 'heavy' },
  button: { size: 16, weight: 'strong' },
  figure: { size: 15, weight: 'heavy' },
  strong: { size: 15, weight: 'strong' },
  body: { size: 15, weight: 'regular' },
  label: { size: 13, weight: 'strong' },
  caption: { size: 13, weight: 'regular' },
  tag: { size: 12, weight: 'strong' },
  small: { size: 12, weight: 'regular' },
};
const LATIN = { regular: 'InterRegular', strong: 'InterSemiBold', heavy: 'InterExtraBold' };
const NASKH = { regular: 'NaskhRegular', strong: 'NaskhBold', heavy: 'NaskhBold' };

// Urdu's tall letters are clipped at any smaller line height or side padding.
function typeface(variant, text) {
  const { size, weight } = VARIANTS[variant];
  if (!hasUrdu(text)) {
    return { fontFamily: LATIN[weight], fontSize: size, lineHeight: Math.round(size * 1.35) };
  }
  if (variant === 'title') {
    return {
      fontFamily: 'Nastaliq',
      fontSize: 18,
      lineHeight: 54,
      paddingHorizontal: 9,
      marginHorizontal: -6,
    };
  }
  return { fontFamily: NASKH[weight], fontSize: size + 1, lineHeight: Math.ceil((size + 1) * 1.7) };
}

/**
 * All text. Its script picks the typeface. To React Native, 'left' is the side
 * where lines start.
 */
export default function AppText({ variant = 'body', tone = 'text', centered, style, ...props }) {
  const palette = usePalette();
  const look = { color: palette[tone], textAlign: centered ? 'center' : 'left' };
  return (
    <MixedText
      latinFont={LATIN[VARIANTS[variant].weight]}
      maxFontSizeMultiplier={1.5}
      style={[typeface(variant, String(props.children)), look, style]}
      {...props}
    />
  );
}
