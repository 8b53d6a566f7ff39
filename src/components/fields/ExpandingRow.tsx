import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, layouts, LinkButton, Touchable } from '../layout';
import { ICON_SIZE, PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Valuation } from '../../core/valuation';

interface ExpandingRowProps {
  /** Counted from 1. */
  number?: number;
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
    <Touchable
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onToggle}
      style={[layouts.ruled, styles.line, isMarked && styles.marked]}
    >
      {number !== undefined && (
        <AppText
          kind={isMarked ? 'badge' : 'caption'}
          colour={isMarked ? 'amber' : 'subtitle'}
          style={styles.number}
        >
          {number}
        </AppText>
      )}
      <View style={layouts.fill}>{children}</View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="detail" colour="subtitle" />
    </Touchable>
  );
}

/** Lines headings up with the rows beneath them. */
export const RowHeadings = ({ children }: { children: ReactNode }) => (
  <View style={styles.headings}>{children}</View>
);

export interface RowEditing<Row> {
  row: Row;
  valuation: Valuation;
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
    <View style={[layouts.inset, styles.editor]}>
      {children}
      <View style={layouts.spread}>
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
