import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/settings';
import { yearOf } from '../../core/days';
import { fieldsOf, figure, type Figure } from '../../core/fields/field';
import { checkFigure, EARLIEST_YEAR } from '../../core/fields/rules';
import { capitalised } from '../../locales/describeReason';
import { Dialog } from '../feedback/Dialog';
import { ChipButton } from '../layout/buttons';
import { layouts } from '../layout/layouts';
import { Labelled } from './Labelled';
import { NumberEntry } from './NumberEntry';
import { useRecordFields } from './useFields';

const FIELDS = fieldsOf('period', {
  year: figure({ unit: 'year', min: EARLIEST_YEAR, max: 2999, isRequired: true }),
});

interface PeriodDialogProps {
  title: string;
  value: string | null;
  /** Gives YYYY or YYYY-MM. */
  onChange(period: string): void;
  onClose(): void;
}

/** Asks for a date of which only the year, or the year and month, is known. No platform's picker can. */
export function PeriodDialog({ title, value, onChange, onClose }: PeriodDialogProps) {
  const { t } = useLocale();
  const [year, setYear] = useState<Figure>(value ? yearOf(value) : null);
  const [month, setMonth] = useState(Number(value?.slice(5, 7) ?? 0));
  const form = useRecordFields(FIELDS, { year }, (changes) => setYear(changes.year ?? null));
  const months = [t('partialDate.noMonth'), ...t('date.shortMonths').split(' ')];
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      confirm={{
        label: t('action.done'),
        disabled: checkFigure(year, FIELDS.year) !== null,
        onPress: () => onChange(String(year) + (month ? `-${String(month).padStart(2, '0')}` : '')),
      }}
    >
      <NumberEntry {...form.wire(FIELDS.year)} isRequired />
      <Labelled label={t('field.month')}>
        <View role="radiogroup" aria-label={t('field.month')} style={layouts.wrap}>
          {months.map((name, number) => (
            <View key={name} style={number === 0 ? styles.noMonth : styles.month}>
              <ChipButton
                label={capitalised(name)}
                isOn={number === month}
                onPress={() => setMonth(number)}
              />
            </View>
          ))}
        </View>
      </Labelled>
    </Dialog>
  );
}

const styles = StyleSheet.create({ noMonth: { width: '100%' }, month: { minWidth: '31%' } });
