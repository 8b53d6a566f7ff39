import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Field } from '../../core/fields/field';
import type { Inheritance } from '../../core/projects/inheritance';
import { fieldText } from '../../locales/describeField';
import { AppText } from '../layout/AppText';
import { Icon } from '../layout/Icon';
import { layouts } from '../layout/layouts';
import { Touchable } from '../layout/Touchable';

interface ResetLinkProps {
  field: Field;
  label: string;
  inherited: Inheritance & { reset(): void };
  nameOf?(option: unknown): string;
}

/** Beneath a value of an asset's own: what it would inherit, as the way back to that. */
export function ResetLink({ field, label, inherited, nameOf }: ResetLinkProps) {
  const locale = useLocale();
  const { value, from, isFollowed, reset } = inherited;
  if (isFollowed) return null;
  const text = locale.t(`inherited.use.${from}`, {
    value: nameOf && field.kind === 'choice' ? nameOf(value) : fieldText(field, value, undefined, locale),
  });
  return (
    <Touchable aria-label={`${text} (${label})`} onPress={() => reset()} style={[layouts.row, styles.link]}>
      <Icon name="restore" size="title" />
      <AppText kind="strong" colour="blue">
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', gap: SPACE.xs, maxWidth: '100%', marginTop: -SPACE.xs },
});
