import { useState } from 'react';
import { View } from 'react-native';
import { MEASURE, PALETTE, SPACE, TYPE_SCALE } from '../../constants/tokens';
import { isPeriod } from '../../core/days';
import type { DayOpenerProps } from './DayOpener';
import { DAY_RANGE } from './dayRange';
import { fieldStyles } from './Labelled';

/** The browser's own date input, laid over the field and seen only while it has the focus. */
export function DayOpener({ label, value, onChange, children }: DayOpenerProps) {
  const [typed, setTyped] = useState<string | null>(null);
  // The input holds only a whole day.
  const day = value && !isPeriod(value) ? value : '';
  return (
    <View style={[fieldStyles.opener, { minHeight: MEASURE.touch }]}>
      {children}
      <input
        type="date"
        aria-label={label}
        min={DAY_RANGE.first}
        max={DAY_RANGE.last}
        value={typed ?? day}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setTyped(day)}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value && target.validity.valid) onChange(target.value);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          boxSizing: 'border-box',
          width: '100%',
          border: 0,
          paddingLeft: SPACE.sm,
          font: `${TYPE_SCALE.detail.fontSize}px system-ui`,
          color: PALETTE.text,
          background: PALETTE.surface,
          cursor: 'pointer',
          opacity: typed === null ? 0 : 1,
        }}
      />
    </View>
  );
}
