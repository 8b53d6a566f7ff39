import { useMemo } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { AppText, FigureLine, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { previewWithoutClass } from '../../../core/projects/classEdits';
import { assetsOfClass } from '../../../core/projects/classMembers';
import type { AssetClass } from '../../../core/projects/project';
import { totalsOf, type Totals } from '../../../core/projects/totals';
import { assetName, className, totalLabel } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import type { ClassProps } from './useClassFields';

interface RemovalQuestionProps extends ClassProps {
  /** Null deletes the class. */
  into: AssetClass | null;
  onConfirm(): void;
  onDismiss(): void;
}

const SHARE_OF = { orderlyValue: 'orderlyPercent', forcedValue: 'forcedPercent' } as const;

/** Asks before a class is merged or deleted, with every value that this would change. */
export function RemovalQuestion({ project, assetClass, into, onConfirm, onDismiss }: RemovalQuestionProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { changes, totals } = useMemo(
    () => previewWithoutClass(project, assetClass.id, into?.id ?? null),
    [project, assetClass, into],
  );
  const paging = usePaging(changes);
  const kind = into ? 'merge' : 'delete';
  const names = { name: className(assetClass, locale), into: className(into, locale) };
  const hasAssets = assetsOfClass(project, assetClass.id).length > 0;
  const amount = (value: number | null) => (value === null ? t('assetClass.noValue') : print.money(value));
  const move = ({ before, after }: Record<'before' | 'after', number | null>) =>
    `${amount(before)} → ${amount(after)}`;
  const totalLine = (name: string, sums: Totals) => (
    <FigureLine label={totalLabel(sums, locale, name)} figure={`${project.currency} ${amount(sums.total)}`} />
  );
  return (
    <Dialog
      title={t(`assetClass.${kind}Question`)}
      text={`${t(`assetClass.${kind}Outcome`, names)} ${t(hasAssets ? `assetClass.${kind}Hint` : 'assetClass.noAssets')}`}
      confirm={{
        label: t(into ? 'assetClass.merge' : 'action.delete'),
        colour: into ? 'blue' : 'red',
        onPress: onConfirm,
      }}
      onDismiss={onDismiss}
    >
      {changes.length > 0 && (
        <View>
          {totalLine(t('assetClass.totalNow'), totalsOf(project))}
          {totalLine(t('assetClass.totalAfter'), totals)}
        </View>
      )}
      {hasAssets && (
        <AppText kind="strong">
          {changes.length > 0
            ? t('assetClass.changes', counted(changes.length, locale))
            : t('assetClass.noChanges')}
        </AppText>
      )}
      <View>
        {paging.shown.map(({ row: { asset, value, figures } }) => (
          <FigureLine
            key={asset.id}
            label={assetName(asset, locale)}
            figure={figures[0]!.key === 'value' ? move(figures[0]!) : amount(value)}
            remark={figures
              .flatMap(({ key, ...figure }) =>
                key === 'value' || value === null ? [] : `${t(`field.${SHARE_OF[key]}`)} ${move(figure)}`,
              )
              .join('\n')}
          />
        ))}
        {paging.pager}
      </View>
    </Dialog>
  );
}
