import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import {
  ActionButton,
  AppText,
  ASSET_ICONS,
  FigureLine,
  layouts,
  Panel,
  PlainCard,
  Shell,
  usePaging,
} from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { previewMove, withMovedIn } from '../../../core/projects/moveIn';
import type { Valuation } from '../../../core/valuation';
import { describeReason } from '../../../locales/describeReason';
import { counted, titleOf } from '../../../locales/names';
import { ClassPick } from './ClassPick';
import { useAssetsCommit } from './useAssetsCommit';

interface MoveEffectsProps {
  valuation: Valuation;
  preview: ReturnType<typeof previewMove>;
}

function MoveEffects({
  valuation,
  preview: { line, changes, losesSignature, losesAdoptedValue },
}: MoveEffectsProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { currency } = valuation;
  const inProject = (amount: number | null) =>
    amount === null ? t('moveIn.none') : `${line.terms.currency} ${print.money(amount)}`;
  const cautions = [
    losesAdoptedValue
      ? t('moveIn.losesAdoptedValue', { currency })
      : line.reason && describeReason(line.reason, locale),
    line.hasQuestion && t('assetList.hasQuestion'),
    losesSignature && t('moveIn.losesSignature'),
  ];
  return (
    <Panel icon={ASSET_ICONS[valuation.asset.type]} title={titleOf(valuation, locale)}>
      <View>
        {changes[0]?.figure !== 'value' && (
          <FigureLine
            label={t('moveIn.figure.value')}
            figure={inProject(line.value)}
            remark={t('moveIn.same')}
          />
        )}
        {changes.map(({ figure, before, after }) => (
          <FigureLine
            key={figure}
            colour="amber"
            label={t(`moveIn.figure.${figure}`)}
            figure={inProject(after)}
            remark={
              before === null
                ? t('moveIn.hadNone')
                : t('moveIn.was', { amount: `${currency} ${print.money(before)}` })
            }
          />
        ))}
      </View>
      {cautions.map((text) => text && <Notice key={text} text={text} />)}
    </Panel>
  );
}

/** Shows each value that the project's terms would change, and then moves the valuations. */
export function MovePreviewScreen({ navigation, route: { params } }: RouteProps<'MovePreview'>) {
  const locale = useLocale();
  const { t } = locale;
  const { valuations } = params;
  const project = useOpenProject();
  const { commit, dialog } = useAssetsCommit();
  const [classId, setClassId] = useState(params.classId);
  const moves = useMemo(
    () =>
      valuations
        .map((valuation) => ({ valuation, preview: previewMove(project, valuation, classId) }))
        .sort((a, b) => b.preview.changes.length - a.preview.changes.length),
    [valuations, project, classId],
  );
  const paging = usePaging(moves);
  const many = counted(valuations.length, locale);

  const move = () =>
    commit({
      change: (open) => withMovedIn(open, valuations, classId),
      done: t('moveIn.moved', many),
      // The way back is the project without these assets, and saving that would delete them.
      canUndo: false,
      onDone: () => navigation.pop(2),
    });

  return (
    <Shell
      title={t('moveIn.effects')}
      subtitle={project.title}
      bar={
        <>
          <AppText kind="strong" colour="amber">
            {t('moveIn.oneWay')}
          </AppText>
          <View style={layouts.wrap}>
            <ActionButton filled icon="folder-move-outline" label={t('moveIn.move', many)} onPress={move} />
          </View>
        </>
      }
    >
      <PlainCard>
        <AppText>
          {t('moveIn.terms', { currency: project.currency, date: locale.longDate(project.valuationDate) })}
        </AppText>
        <ClassPick project={project} value={classId} onChange={setClassId} />
      </PlainCard>
      {paging.shown.map(({ row }) => (
        <MoveEffects key={row.valuation.id} {...row} />
      ))}
      {paging.pager}
      {dialog}
    </Shell>
  );
}
