import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEASURE, PALETTE, RADIUS, SPACE, TYPE_SCALE } from '../../constants/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { layouts } from '../layout/layouts';
import { AppText } from '../layout/AppText';

export interface Labelling {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

/** A field under its small capital label, with its error or its hint beneath. */
export function Labelled({ label, isRequired, hint, error, children }: Labelling & { children: ReactNode }) {
  return (
    <View style={layouts.tight}>
      <AppText kind="label" colour="secondary" aria-hidden>
        {label}
        {isRequired && (
          <AppText kind="label" colour="red">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {children}
      <FieldRemark hint={hint} error={error} />
    </View>
  );
}

export function FieldRemark({ hint, error }: Pick<Labelling, 'hint' | 'error'>) {
  useAnnouncement(error);
  if (error)
    return (
      <AppText kind="caption" colour="red" role="alert">
        {error}
      </AppText>
    );
  return hint ? (
    <AppText kind="caption" colour="secondary">
      {hint}
    </AppText>
  ) : null;
}

/**
 * A view that holds an input may change its colours and nothing else. When it gains a shadow, an outline or an
 * opacity, React Native moves its children to another native view, and on iOS the input loses its focus.
 */
export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: PALETTE.fieldBorder,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.surface,
  },
  focused: { borderColor: PALETTE.blue },
  invalid: { borderColor: PALETTE.red },
  input: {
    ...TYPE_SCALE.body,
    flex: 1,
    minWidth: 0,
    minHeight: MEASURE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    color: PALETTE.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  /** A field that opens a picker. */
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
