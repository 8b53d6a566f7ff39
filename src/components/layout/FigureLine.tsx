import { View } from 'react-native';
import type { Colour } from '../../constants/tokens';
import { layouts } from './layouts';
import { AppText } from './AppText';

interface FigureLineProps {
  label: string;
  figure: string;
  remark?: string;
  colour?: Colour;
}

/** A ruled line with a label at left, its figure at right, and a remark beneath. */
export function FigureLine({ label, figure, remark, colour }: FigureLineProps) {
  return (
    <View accessible style={layouts.ruled}>
      <View style={layouts.spread}>
        <AppText colour={colour}>{label}</AppText>
        <AppText kind="strong" colour={colour} isFigure style={layouts.trailing}>
          {figure}
        </AppText>
      </View>
      {remark ? (
        <AppText kind="caption" colour="secondary">
          {remark}
        </AppText>
      ) : null}
    </View>
  );
}
