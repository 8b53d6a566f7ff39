import { View } from 'react-native';
import type { Colour } from '../../constants/tokens';
import { arrange } from './arrange';
import { Txt } from './Txt';

interface FigureLineProps {
  label: string;
  figure: string;
  remark?: string;
  colour?: Colour;
}

/** A ruled line with a label at left, its figure at right, and a remark beneath. */
export function FigureLine({ label, figure, remark, colour }: FigureLineProps) {
  return (
    <View accessible style={arrange.ruled}>
      <View style={arrange.spread}>
        <Txt colour={colour}>{label}</Txt>
        <Txt kind="strong" colour={colour} isFigure style={arrange.trailing}>
          {figure}
        </Txt>
      </View>
      {remark ? (
        <Txt kind="caption" colour="secondary">
          {remark}
        </Txt>
      ) : null}
    </View>
  );
}
