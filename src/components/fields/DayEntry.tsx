import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { AppText } from '../layout/AppText';
import { IconButton, LinkButton } from '../layout/buttons';
import { Icon } from '../layout/Icon';
import { layouts } from '../layout/layouts';
import type { PickerLabelling } from './choices';
import { DayOpener } from './DayOpener';
import { fieldStyles, Labelled } from './Labelled';
import { PeriodDialog } from './PeriodDialog';

interface DayEntryProps extends PickerLabelling {
  value: string | null;
  /** It may be a year, or a year and month. */
  isPartial?: boolean;
  onChange(day: string): void;
  /** Given for a date that may be left out. */
  onClear?(): void;
}

export function DayEntry({ ref, label, error, value, isPartial, onChange, onClear }: DayEntryProps) {
  const { t, shortDate } = useLocale();
  const [asksPeriod, setAsksPeriod] = useState(false);
  const clear = value === null ? undefined : onClear;
  return (
    <View>
      <Labelled label={label} error={error}>
        <View ref={ref} style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}>
          <DayOpener label={label} value={value} onChange={onChange}>
            <AppText kind="body" colour={value ? 'text' : 'secondary'} style={layouts.fill}>
              {value ? shortDate(value) : t('form.choose')}
            </AppText>
            {!clear && <Icon name="calendar-outline" size="title" colour="secondary" />}
          </DayOpener>
          {clear && (
            <IconButton icon="close" colour="secondary" label={t('form.clear', { label })} onPress={clear} />
          )}
        </View>
      </Labelled>
      {isPartial && <LinkButton label={t('partialDate.open')} onPress={() => setAsksPeriod(true)} />}
      {asksPeriod && (
        <PeriodDialog title={label} value={value} onChange={onChange} onClose={() => setAsksPeriod(false)} />
      )}
    </View>
  );
}
