import { useState } from 'react';
import { View } from 'react-native';
import { useUndoOffer } from '../../../components/feedback/toasts';
import { ExpandingRow, RowEditor } from '../../../components/fields/ExpandingRow';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FieldRemark } from '../../../components/fields/Labelled';
import { TextEntry } from '../../../components/fields/TextEntry';
import { useRecordFields } from '../../../components/fields/useFields';
import { AppText, IconButton, layouts, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { yearOf } from '../../../core/days';
import { checkFigure } from '../../../core/fields/rules';
import { LIMITS } from '../../../core/limits';
import { faultOfPeriod, oldestFirst, periodAfter } from '../../../core/projects/periods';
import { SERIES_FIELDS, type IndexSeries } from '../../../core/projects/project';
import { readPeriod } from '../../../documents/tables/indices/periods';
import { shown as shownFigure } from '../../../locales/printNumber';
import { describeGaps } from './describeSeries';

type Point = IndexSeries['points'][number];

const { value: valueField } = SERIES_FIELDS.points.fields;

function PointEntry({ point, onChange }: { point: Point; onChange(changes: Partial<Point>): void }) {
  const { t, shortDate } = useLocale();
  const form = useRecordFields({ value: valueField }, point, onChange);
  return (
    <FieldEntry
      {...form.wire(valueField)}
      label={t('indices.indexOf', { period: shortDate(point.period) })}
      autoFocus={point.value === null}
    />
  );
}

interface PointListProps {
  points: Point[];
  valuationDate: string;
  onChange(points: Point[]): void;
}

/** A series' points, newest first and a page at a time. A period is added first, and its figure typed in its row. */
export function PointList({ points, valuationDate, onChange }: PointListProps) {
  const locale = useLocale();
  const { t, print, shortDate } = locale;
  const offerUndo = useUndoOffer();
  const sorted = oldestFirst(points);
  const { shown, show, pager } = usePaging([...sorted].reverse());
  const [openPeriod, setOpenPeriod] = useState<string | null>(null);
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: '' });
  const gaps = describeGaps(sorted, locale);

  /** One that is there already is only opened. */
  function add(period: string | null) {
    const fault = period ? faultOfPeriod(period, points) : 'unreadable';
    if (fault)
      return setTyped({
        ...typed,
        error: t(`indices.periodFault.${fault}`, { limit: print.money(LIMITS.indexPoints) }),
      });
    if (!points.some((point) => point.period === period))
      onChange(oldestFirst([...points, { period: period!, value: null }]));
    show(points.filter((point) => point.period > period!).length);
    setOpenPeriod(period);
    setTyped({ text: '' });
  }
  const following = shown.length > 0 ? periodAfter(sorted[sorted.length - 1]!.period) : null;
  const addTyped = () =>
    add(typed.text.trim() ? readPeriod(typed.text, yearOf(valuationDate) + 1) : following);

  return (
    <>
      <TextEntry
        label={t('indices.newPeriod')}
        hint={t('indices.periodHint')}
        placeholder={following ? shortDate(following) : undefined}
        value={typed.text}
        error={typed.error}
        onChange={(text) => setTyped({ text })}
        onNext={addTyped}
        after={<IconButton icon="plus" colour="blue" label={t('indices.addPeriod')} onPress={addTyped} />}
      />
      {gaps ? <FieldRemark hint={t('indices.gapsAre', { gaps })} /> : null}
      {shown.length > 0 && (
        <View>
          {shown.map(({ row }) => {
            const period = shortDate(row.period);
            const figure = shownFigure(row.value, print.asRead);
            const isOpen = row.period === openPeriod;
            return (
              <View key={row.period}>
                <ExpandingRow
                  label={`${period}: ${figure}`}
                  isOpen={isOpen}
                  isMarked={!isOpen && checkFigure(row.value, valueField) !== null}
                  onToggle={() => setOpenPeriod(isOpen ? null : row.period)}
                >
                  <View style={layouts.spread}>
                    <AppText>{period}</AppText>
                    <AppText kind="strong" isFigure>
                      {figure}
                    </AppText>
                  </View>
                </ExpandingRow>
                {isOpen && (
                  <RowEditor
                    onAddAnother={() => add(periodAfter(row.period))}
                    onDelete={() =>
                      offerUndo(t('form.rowDeleted'), () => onChange(points.filter((point) => point !== row)))
                    }
                  >
                    <PointEntry
                      point={row}
                      onChange={(changes) =>
                        onChange(points.map((point) => (point === row ? { ...row, ...changes } : point)))
                      }
                    />
                  </RowEditor>
                )}
              </View>
            );
          })}
          {pager}
        </View>
      )}
    </>
  );
}
