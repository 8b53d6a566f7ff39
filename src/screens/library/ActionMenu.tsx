import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { layouts } from '../../components/layout/layouts';
import type { ButtonSpec } from '../../components/layout/buttons';
import { Icon, type IconName } from '../../components/layout/Icon';
import { Touchable } from '../../components/layout/Touchable';
import { AppText } from '../../components/layout/AppText';
import { SPACE } from '../../constants/tokens';

export interface MenuSpec {
  title: string;
  text?: string;
  items: (ButtonSpec & { icon: IconName })[];
}

export function ActionMenu({ title, text, items, onDismiss }: MenuSpec & { onDismiss(): void }) {
  return (
    <Dialog title={title} text={text} onDismiss={onDismiss}>
      <View>
        {items.map(({ label, icon, colour, onPress }) => (
          <Touchable
            key={label}
            style={[layouts.row, layouts.ruled, styles.item]}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            <Icon name={icon} colour={colour} />
            <AppText kind="body" colour={colour}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACE.md, paddingVertical: SPACE.md } });
