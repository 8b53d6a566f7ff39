import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { PickerField } from '../../../components/fields/choices';
import { SearchedChoices } from '../../../components/fields/SearchedChoices';
import { FigureLine, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { gapsIn } from '../../../core/projects/periods';
import { holdsEveryWord } from '../../../core/text';
import type { FoundSeries } from '../../../documents/tables/indices/types';
import { describeFigures, describeGaps } from './describeSeries';

interface FoundSeriesProps {
  all: FoundSeries[];
  found: FoundSeries;
  onChange(found: FoundSeries): void;
}

function SeriesPicker({ all, found, onChange }: FoundSeriesProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const label = t('indices.which');
  const nameOf = ({ name }: FoundSeries) => name || t('indices.unnamed');
  return (
    <PickerField
      label={label}
      chosen={nameOf(found)}
      hint={t('indices.several', { total: print.money(all.length) })}
    >
      {(close) => (
        <Dialog title={label} onDismiss={close} isFixed>
          <SearchedChoices
            label={label}
            searchLabel={t('indices.search')}
            noMatch={t('indices.noMatch')}
            rowsFor={(search) =>
              [...all.entries()]
                .filter(([, { name, sheet }]) => holdsEveryWord(`${name} ${sheet}`, search))
                .map(([place, one]) => ({
                  id: String(place),
                  name: nameOf(one),
                  hint: [describeFigures(one, locale), one.sheet].filter(Boolean).join(' · '),
                  isOn: one === found,
                  onPress() {
                    close();
                    onChange(one);
                  },
                }))
            }
          />
        </Dialog>
      )}
    </PickerField>
  );
}

/** The series that was read, to be checked against the file or changed for another. */
export function FoundSeriesPanel(props: FoundSeriesProps) {
  const locale = useLocale();
  const { t, print, longDate } = locale;
  const { points } = props.found;
  const ends = { first: points[0]!, last: points[points.length - 1]! };
  const gaps = gapsIn(points).length;
  return (
    <Panel icon="chart-line" title={t('indices.read')} aside={describeFigures(props.found, locale)}>
      {props.all.length > 1 && <SeriesPicker {...props} />}
      <View>
        <FigureLine
          label={t(ends.first.period.includes('-') ? 'indices.months' : 'indices.years')}
          figure={print.money(points.length)}
        />
        {(['first', 'last'] as const).map((end) => (
          <FigureLine
            key={end}
            label={t(`indices.${end}`, { period: longDate(ends[end].period) })}
            figure={print.asRead(ends[end].value)}
          />
        ))}
        <FigureLine
          label={t('indices.gaps')}
          figure={gaps > 0 ? print.money(gaps) : t('indices.noGaps')}
          colour={gaps > 0 ? 'amber' : undefined}
          remark={describeGaps(points, locale)}
        />
      </View>
    </Panel>
  );
}
