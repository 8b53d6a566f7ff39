import { View } from 'react-native';
import { List } from 'react-native-paper';
import { Dialog } from '../../components/feedback/Dialog';
import { Icon, layouts, type IconButtonSpec } from '../../components/layout';
import { PALETTE, SPACE } from '../../constants/tokens';

export interface MenuSpec {
  title: string;
  text?: string;
  items: IconButtonSpec[];
}

export function ActionMenu({ title, text, items, onDismiss }: MenuSpec & { onDismiss(): void }) {
  return (
    <Dialog title={title} text={text} onDismiss={onDismiss}>
      <View>
        {items.map(({ label, icon, colour, onPress }) => (
          <List.Item
            key={label}
            role="button"
            title={label}
            titleStyle={colour && { color: PALETTE[colour] }}
            titleNumberOfLines={0}
            left={() => <Icon name={icon} colour={colour} />}
            style={layouts.ruled}
            containerStyle={{ marginVertical: SPACE.xs }}
            contentStyle={{ paddingLeft: SPACE.md }}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
