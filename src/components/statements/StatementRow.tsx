import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { AppText, Icon, layouts, Touchable } from '../layout';

interface StatementRowProps {
  title: string;
  text: string;
  /** The text is a remark on what the report leaves unsaid. */
  isUnsaid?: boolean;
  children: ReactNode;
}

/** A statement in full, which unfolds into its editor. */
export function StatementRow({ title, text, isUnsaid, children }: StatementRowProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[layouts.ruled, layouts.row]}>
        <View style={layouts.fill}>
          <AppText kind="strong">{title}</AppText>
          {!isOpen && (
            <AppText kind="caption" colour={isUnsaid ? 'amber' : 'secondary'}>
              {text}
            </AppText>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'pencil-outline'} size="detail" colour="subtitle" />
      </Touchable>
      {isOpen && <View style={[layouts.stack, styles.editor]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { paddingBottom: SPACE.md } });
