import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../../components/layout/arrange';
import { LinkButton } from '../../components/layout/buttons';
import { Glyph } from '../../components/layout/Glyph';
import { Touch } from '../../components/layout/Touch';
import { Txt } from '../../components/layout/Txt';
import { ICON_SIZE, PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';

interface ExpandingRowProps {
  /** Counted from 1. */
  number: number;
  /** The whole row in words, for screen readers. */
  label: string;
  isOpen: boolean;
  isMarked?: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** The line that stands for a row, and opens its editor beneath. */
export function ExpandingRow({ number, label, isOpen, isMarked, onToggle, children }: ExpandingRowProps) {
  return (
    <Touch
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onToggle}
      style={[arrange.ruled, styles.line, isMarked && styles.marked]}
    >
      <Txt
        kind={isMarked ? 'badge' : 'caption'}
        colour={isMarked ? 'amber' : 'subtitle'}
        style={styles.number}
      >
        {number}
      </Txt>
      <View style={arrange.fill}>{children}</View>
      <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size="detail" colour="subtitle" />
    </Touch>
  );
}

/** Lines headings up with the rows beneath them. */
export const RowHeadings = ({ children }: { children: ReactNode }) => (
  <View style={styles.headings}>{children}</View>
);

export interface RowEditing<Row> {
  row: Row;
  /** A row that was just added takes the focus. */
  isNew: boolean;
  onChange(changes: Partial<Row>): void;
  onDelete(): void;
  onAddAnother(): void;
}

export function RowEditor({
  onDelete,
  onAddAnother,
  children,
}: Pick<RowEditing<never>, 'onDelete' | 'onAddAnother'> & { children: ReactNode }) {
  const { t } = useLocale();
  return (
    <View style={[arrange.inset, styles.editor]}>
      {children}
      <View style={arrange.spread}>
        <LinkButton icon="plus" label={t('action.addAnother')} onPress={onAddAnother} />
        <LinkButton icon="delete-outline" colour="red" label={t('action.delete')} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  marked: { marginHorizontal: -SPACE.sm, paddingHorizontal: SPACE.sm, backgroundColor: PALETTE.amberTint },
  number: { flexShrink: 0, minWidth: SPACE.md },
  headings: { paddingLeft: SPACE.lg, paddingRight: ICON_SIZE.detail + SPACE.xs, paddingBottom: SPACE.xs },
  editor: { marginBottom: SPACE.sm, paddingBottom: 0, gap: SPACE.sm },
});
