import { StyleSheet } from 'react-native';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';

/** The few arrangements that most screens need. */
export const layouts = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  /** A label at left and a figure at right, which drops to its own line when there is no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  stack: { gap: SPACE.md },
  tight: { gap: SPACE.xs },
  disabled: { opacity: 0.35 },
  centred: { textAlign: 'center' },
  trailing: { marginLeft: 'auto', textAlign: 'right' },
  content: { width: '100%', maxWidth: MEASURE.content, alignSelf: 'center' },
  card: {
    backgroundColor: PALETTE.surface,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${PALETTE.shadow}`,
  },
  ruled: { borderTopWidth: 1, borderTopColor: PALETTE.rowLine, paddingVertical: SPACE.sm },
  inset: { backgroundColor: PALETTE.inset, borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.md },
});
