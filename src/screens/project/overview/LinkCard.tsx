import { View } from 'react-native';
import { AppText, Icon, layouts, Touchable, type IconButtonSpec } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';

/** Leads to another screen of the project, and says in short what is there. */
export function LinkCard({ icon, label, aside, onPress }: IconButtonSpec & { aside: string }) {
  return (
    <Touchable onPress={() => onPress()} style={[layouts.card, layouts.row, { padding: SPACE.lg }]}>
      <Icon name={icon} size="title" />
      <View style={[layouts.fill, layouts.spread]}>
        <AppText kind="cardTitle">{label}</AppText>
        <AppText kind="caption" colour="secondary" numberOfLines={2}>
          {aside}
        </AppText>
      </View>
      <Icon name="chevron-right" size="title" colour="secondary" />
    </Touchable>
  );
}
