import InterRegular from '../../assets/fonts/Inter_400Regular.ttf';
import InterSemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import InterExtraBold from '../../assets/fonts/Inter_800ExtraBold.ttf';
import NaskhRegular from '../../assets/fonts/NotoNaskhArabic_400Regular.ttf';
import NaskhBold from '../../assets/fonts/NotoNaskhArabic_700Bold.ttf';
import Nastaliq from '../../assets/fonts/NotoNastaliqUrdu_600SemiBold.ttf';
import MonoRegular from '../../assets/fonts/RobotoMono_400Regular.ttf';
import MonoBold from '../../assets/fonts/RobotoMono_700Bold.ttf';

/** Font files by the family name that styles use. */
export const FONT_FILES = {
  InterRegular,
  InterSemiBold,
  InterExtraBold,
  NaskhRegular,
  NaskhBold,
  Nastaliq,
  MonoRegular,
  MonoBold,
};
