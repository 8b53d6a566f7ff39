import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { CountTile } from '../CountTile';
import { LabelledProgress } from '../feedback/LabelledProgress';
import { layouts, PlainCard } from '../layout';
import type { TableReading } from './reading';

interface LineCountsProps {
  reading: TableReading;
  /** Brings a count's lines into view. */
  onShow(list: 'rows' | 'skipped'): void;
}

/** How many lines were read, left out and skipped, over a bar of the share that is ready to use. */
export function LineCounts({ reading: { rows, skipped, takenCount }, onShow }: LineCountsProps) {
  const { t, print } = useLocale();
  const total = rows.length + skipped.length;
  const progress = t('table.progress', { taken: print.money(takenCount), total: print.money(total) });

  const tile = (name: 'read' | 'leftOut' | 'skipped', count: number, tone: 'green' | 'amber') => (
    <CountTile
      name={t(`table.count.${name}`)}
      count={count}
      tone={tone}
      onPress={() => onShow(name === 'skipped' && count > 0 ? 'skipped' : 'rows')}
    />
  );

  return (
    <PlainCard>
      <View style={layouts.wrap}>
        {tile('read', rows.length, 'green')}
        {takenCount < rows.length && tile('leftOut', rows.length - takenCount, 'amber')}
        {tile('skipped', skipped.length, 'amber')}
      </View>
      <LabelledProgress label={progress} progress={takenCount / Math.max(total, 1)} />
    </PlainCard>
  );
}
