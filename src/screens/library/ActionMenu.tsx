import { StyleSheet, View } from 'react-native';
import { Prompt } from '../../components/feedback/Prompt';
import { arrange } from '../../components/layout/arrange';
import type { ButtonSpec } from '../../components/layout/buttons';
import { Glyph, type GlyphName } from '../../components/layout/Glyph';
import { Touch } from '../../components/layout/Touch';
import { Txt } from '../../components/layout/Txt';
import { SPACE } from '../../constants/tokens';

export interface MenuSpec {
  title: string;
  text?: string;
  items: (ButtonSpec & { icon: GlyphName })[];
}

export function ActionMenu({ title, text, items, onDismiss }: MenuSpec & { onDismiss(): void }) {
  return (
    <Prompt title={title} text={text} onDismiss={onDismiss}>
      <View>
        {items.map(({ label, icon, colour, onPress }) => (
          <Touch
            key={label}
            style={[arrange.row, arrange.ruled, styles.item]}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            <Glyph name={icon} colour={colour} />
            <Txt kind="body" colour={colour}>
              {label}
            </Txt>
          </Touch>
        ))}
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACE.md, paddingVertical: SPACE.md } });
