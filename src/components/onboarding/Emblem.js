import Svg, { Circle, G, Path } from 'react-native-svg';

import { SCALES } from '#constants/scales';
import { usePalette } from '#context/PaletteContext';

/** The scales on a white disc, inside two soft rings. */
export default function Emblem() {
  const { paper, brand } = usePalette();
  return (
    <Svg width={190} height={190} viewBox="-85 -85 270 270" aria-hidden>
      <Circle cx={50} cy={50} r={135} fill={paper} opacity={0.07} />
      <Circle cx={50} cy={50} r={107} fill={paper} opacity={0.12} />
      <Circle cx={50} cy={50} r={80} fill={paper} />
      <G fill="none" stroke={brand} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SCALES.frame} strokeWidth={6} />
        <Path d={SCALES.cords} strokeWidth={3.5} />
      </G>
      <Path d={SCALES.pans} fill={brand} />
    </Svg>
  );
}
