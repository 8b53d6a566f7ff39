import type { ReactNode } from 'react';
import { layouts } from '../layout/layouts';
import { Icon } from '../layout/Icon';
import { Touchable, type TouchableProps } from '../layout/Touchable';

interface TickBoxProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'style'> {
  isTicked: boolean;
  onChange(isTicked: boolean): void;
  children?: ReactNode;
}

export const Tick = ({ isTicked }: { isTicked: boolean }) =>
  isTicked ? <Icon name="checkbox-marked" /> : <Icon name="checkbox-blank-outline" colour="secondary" />;

/** Paper's own checkbox is invisible on iOS when unticked, and its state does not reach screen readers in a browser. */
export function TickBox({ isTicked, onChange, children, style, ...touch }: TickBoxProps) {
  return (
    <Touchable
      {...touch}
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={[layouts.row, style]}
    >
      <Tick isTicked={isTicked} />
      {children}
    </Touchable>
  );
}
