import type { ReactNode } from 'react';
import { arrange } from '../layout/arrange';
import { Glyph } from '../layout/Glyph';
import { Touch, type TouchProps } from '../layout/Touch';

interface TickBoxProps extends Pick<TouchProps, 'aria-label' | 'disabled' | 'style'> {
  isTicked: boolean;
  onChange(isTicked: boolean): void;
  children?: ReactNode;
}

/** Paper's own checkbox is invisible on iOS when unticked, and its state does not reach screen readers in a browser. */
export function TickBox({ isTicked, onChange, children, style, ...touch }: TickBoxProps) {
  return (
    <Touch
      {...touch}
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={[arrange.row, style]}
    >
      <Glyph
        name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        colour={isTicked ? 'blue' : 'secondary'}
      />
      {children}
    </Touch>
  );
}
