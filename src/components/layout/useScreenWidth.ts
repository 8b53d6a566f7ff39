import { useWindowDimensions } from 'react-native';
import { MEASURE } from '../../constants/tokens';

const CRAMPED_BELOW = 360;
const TABLES_FROM = 300;

/** How much fits across the screen. Large text counts as a narrower one. */
export function useScreenWidth() {
  const { width, fontScale } = useWindowDimensions();
  const across = width / fontScale;
  return {
    isWide: across >= MEASURE.tabletFrom,
    isCramped: across < CRAMPED_BELOW,
    fitsTables: across >= TABLES_FROM,
  };
}
