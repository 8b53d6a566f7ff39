import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTE } from '../constants/tokens';

const { surface } = PALETTE;

/** Every colour that Paper would otherwise leave lavender. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: PALETTE.blue,
    onPrimary: surface,
    primaryContainer: PALETTE.blueTint,
    onPrimaryContainer: PALETTE.blue,
    secondary: PALETTE.subtitle,
    secondaryContainer: PALETTE.blueTint,
    onSecondaryContainer: PALETTE.blue,
    background: PALETTE.page,
    onBackground: PALETTE.text,
    surface,
    onSurface: PALETTE.text,
    surfaceVariant: PALETTE.tonal,
    onSurfaceVariant: PALETTE.subtitle,
    outline: PALETTE.blue,
    outlineVariant: PALETTE.barLine,
    error: PALETTE.red,
    inverseSurface: PALETTE.text,
    inverseOnSurface: surface,
    inversePrimary: PALETTE.blueTint,
    backdrop: PALETTE.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};
