import { Notice } from '../../../components/feedback/Notice';
import { useUndoOffer } from '../../../components/feedback/toasts';
import { LinkButton } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import type { Field } from '../../../core/fields/field';
import { MEMBERSHIP_FIELDS } from '../../../core/fields/membership';
import {
  excludedWithoutReason,
  projectFieldsToCorrect,
  seriesToConfirm,
  sharesLacking,
} from '../../../core/projects/completion';
import { pointsUpTo } from '../../../core/projects/indexSeries';
import type { IndexSeries, Project } from '../../../core/projects/project';
import { withSeries } from '../../../core/projects/seriesEdits';
import { totalsOf } from '../../../core/projects/totals';
import { labelOf } from '../../../locales/describeField';
import { assetName } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import { presentMoment } from '../../../services/device';
import { DETAILS_FORM } from '../overview/DetailsPanel';

function OldSeriesNotice({ project, series }: { project: Project; series: IndexSeries }) {
  const { t, longDate } = useLocale();
  const { edit } = useProjectEditor();
  const stack = useStack();
  const offerUndo = useUndoOffer();
  const { id, valuationDate } = project;
  const period = longDate(pointsUpTo(series, valuationDate).pop()!.period);
  const confirm = () => edit((open) => withSeries(open, series.id, { confirmedFor: valuationDate }));
  return (
    <Notice
      text={t('projectResults.oldSeries', { name: series.name.trim() || t('indices.unnamed'), period })}
      action={{
        label: t('indices.confirm'),
        onPress: () => offerUndo(t('projectResults.confirmed'), confirm),
      }}
    >
      <LinkButton
        label={t('projectResults.extend')}
        onPress={() => stack.navigate('ProjectSeries', { id, seriesId: series.id })}
      />
    </Notice>
  );
}

function AwaitedPartsNotice({ count }: { count: number }) {
  const locale = useLocale();
  const { t } = locale;
  const { edit } = useProjectEditor();
  const offerUndo = useUndoOffer();
  const stopWaiting = () => edit((open) => ({ ...open, awaitedAssets: null }));
  return (
    <Notice
      text={t('projectResults.awaited', counted(count, locale))}
      action={{
        label: t('projectResults.stopWaiting'),
        onPress: () => offerUndo(t('projectResults.notWaiting'), stopWaiting),
      }}
    />
  );
}

/** What the totals lack and what keeps the project a draft, each leading to its remedy. */
export function ProjectNotices({ project }: { project: Project }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const { id } = project;
  const totals = totalsOf(project);
  const showAssets = (count: number, show?: 'attention') => ({
    label: t('projectResults.showThem', { count }),
    onPress: () => stack.navigate('ProjectAssets', { id, show }),
  });
  const check = (field: Field) => ({
    label: t('results.check', { name: labelOf(field, locale) }),
    onPress: () =>
      field.key in DETAILS_FORM
        ? stack.popTo('Project', { id, field: field.name })
        : stack.setParams({ field: field.name }),
  });
  const unexplained = excludedWithoutReason(project);
  const [toExplain] = unexplained;
  const [refused] = projectFieldsToCorrect(project, presentMoment().today);
  return (
    <>
      {project.awaitedAssets ? <AwaitedPartsNotice count={project.awaitedAssets} /> : null}
      {totals.valued + totals.unvalued === 0 && (
        <Notice text={t('projectResults.noneCounted')} action={showAssets(totals.assets)} />
      )}
      {(['unvalued', 'questions'] as const)
        .filter((kind) => totals[kind] > 0)
        .map((kind) => (
          <Notice
            key={kind}
            text={t(`projectResults.${kind}`, counted(totals[kind], locale))}
            action={showAssets(totals[kind], 'attention')}
          />
        ))}
      {toExplain && (
        <Notice
          text={t('projectResults.unexplained', {
            ...counted(unexplained.length, locale),
            name: assetName(toExplain, locale),
          })}
          action={{
            label: t('projectResults.explain'),
            onPress: () =>
              stack.navigate('Asset', { id: toExplain.id, field: MEMBERSHIP_FIELDS.exclusionReason.name }),
          }}
        />
      )}
      {seriesToConfirm(project).map((series) => (
        <OldSeriesNotice key={series.id} project={project} series={series} />
      ))}
      {refused && <Notice text={t('results.staysDraft')} action={check(refused)} />}
      {sharesLacking(project)
        .filter((field) => field !== refused)
        .map((field) => (
          <Notice
            key={field.key}
            text={t('projectResults.lacksShare', { name: labelOf(field, locale) })}
            action={check(field)}
          />
        ))}
    </>
  );
}
