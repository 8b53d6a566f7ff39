import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { AppText } from '../layout/AppText';
import { layouts } from '../layout/layouts';
import { Segments, type PickerLabelling } from './choices';
import { FieldRemark } from './Labelled';
import { TickBox } from './TickBox';

interface FlagEntryProps extends PickerLabelling {
  value: boolean | null;
  /** A question starts unanswered, which a tick box could not tell from "no". */
  isQuestion: boolean;
  onChange(isSo: boolean): void;
}

export function FlagEntry({ isQuestion, ...entry }: FlagEntryProps) {
  const { t } = useLocale();
  if (isQuestion)
    return (
      <Segments {...entry} options={[true, false]} nameOf={(isSo) => t(isSo ? 'report.yes' : 'report.no')} />
    );
  const { ref, label, hint, error, value, onChange } = entry;
  return (
    <View ref={ref} collapsable={false}>
      <TickBox aria-label={label} isTicked={value === true} onChange={onChange}>
        <AppText kind="strong" style={layouts.fill}>
          {label}
        </AppText>
      </TickBox>
      <FieldRemark hint={hint} error={error} />
    </View>
  );
}
