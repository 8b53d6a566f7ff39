import { useRef, useState } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { JobProgress } from '../../../components/feedback/JobProgress';
import { selectAll } from '../../../components/fields/selectAll';
import { ActionButton, layouts, Shell, useScreenWidth } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject, useProjectEditor } from '../../../context/workspace';
import { withAsset } from '../../../core/edits';
import { ASSET_FIELDS, type Asset } from '../../../core/fields/asset';
import { assetIn } from '../../../core/projects/assetList';
import type { Valuation } from '../../../core/valuation';
import { withMark, type Mark } from '../../../core/visit/steps';
import { assetMeantBy, walkOf } from '../../../core/visit/walk';
import { labelOf } from '../../../locales/describeField';
import { presentMoment } from '../../../services/device';
import { IntakeNotice } from '../../asset/IntakeNotice';
import { usePhotoIntake } from '../../asset/usePhotoIntake';
import { RowList } from '../assets/RowList';
import { ExtraAssetDialog } from './corrections/ExtraAssetDialog';
import { MarkAllDialog } from './corrections/MarkAllDialog';
import { SplitDialog } from './corrections/SplitDialog';
import { describeFinding, describeProgress } from './describeFinding';
import { LastStep } from './LastStep';
import { NothingListed } from './NothingListed';
import { useSteps, type ToldStep } from './useSteps';
import { useWalk } from './useWalk';
import { WalkCard } from './WalkCard';
import { WalkFilters } from './WalkFilters';
import { WalkRow } from './WalkRow';

type Correction =
  { kind: 'extra' } | { kind: 'split'; assetId: string } | { kind: 'all'; assetIds: string[] };

/** In place of the open asset's id, so that the card is not built anew for the next. No id has brackets. */
const CARD_KEY = '(card)';

export function VisitScreen({ route: { params } }: RouteProps<'Visit'>) {
  const locale = useLocale();
  const { t } = locale;
  const { fitsTables } = useScreenWidth();
  const { assets } = useOpenProject();
  const { current } = useProjectEditor();
  const walk = useWalk(assets, params.resumed);
  const { view, progress, openId = '' } = walk;
  const steps = useSteps(assets);
  const camera = usePhotoIntake(
    {
      current: () => assetIn(current().assets, openId)!,
      edit: (change) => steps.take(openId, change, t('visit.photoAdded')),
    },
    params.recovered,
    view,
  );
  const searchBox = useRef<TextInput>(null);
  const [scannedId, setScannedId] = useState<string>();
  const [correction, correct] = useState<Correction>();
  const close = () => correct(undefined);
  const corrected = () => {
    close();
    steps.giveWay();
  };
  const addExtra = () => correct({ kind: 'extra' });
  const open = useLatestCallback(walk.open);
  const seek = useLatestCallback((search: string) => walk.change({ search }));

  /** Either way the next scan starts afresh: the box is emptied, or its text is left selected. */
  const scan = useLatestCallback((text: string) => {
    const meant = assetMeantBy(assets, text);
    setScannedId(meant?.id);
    if (meant) walk.goTo(meant.id);
    else if (searchBox.current) selectAll(searchBox.current, text.length);
  });

  function mark(own: Valuation, finding: Mark) {
    const { today } = presentMoment();
    steps.take(own.id, (asset) => withMark(asset, finding, today), describeFinding(finding, locale));
    walk.moveOn(own, finding.sighting);
    if (own.id === scannedId) searchBox.current?.focus();
    else Keyboard.dismiss();
  }

  function markAll() {
    const left = walkOf(view).rows(assets, Infinity);
    open(undefined);
    correct({ kind: 'all', assetIds: left.map(({ id }) => id) });
  }

  function note({ id }: Valuation, changes: Partial<Asset>) {
    const field = labelOf(ASSET_FIELDS[Object.keys(changes)[0] as keyof Asset], locale);
    steps.take(id, (asset) => withAsset(asset, changes), t('visit.changed', { field }), true);
  }

  function undo(step: ToldStep) {
    Keyboard.dismiss();
    steps.undo(step);
    if (step.after.id !== openId) walk.goTo(step.after.id);
  }

  return (
    <Shell
      isFixed
      title={t('visit.title')}
      subtitle={describeProgress(progress.checked, progress.all, locale)}
      bar={
        <>
          {camera.failure && <IntakeNotice failure={camera.failure} />}
          {steps.last && <LastStep step={steps.last} onUndo={undo} />}
          <View style={layouts.wrap}>
            <ActionButton
              icon="plus"
              label={t(fitsTables ? 'visit.addExtra' : 'action.add')}
              onPress={addExtra}
            />
          </View>
        </>
      }
    >
      <JobProgress
        colour="green"
        label={t('visit.title')}
        progress={progress.checked / (progress.all || 1)}
      />
      <RowList<Valuation>
        searchBar={{
          ref: searchBox,
          label: t('assetList.search'),
          search: view.search,
          onSearch: seek,
          onSubmit: scan,
        }}
        rows={walk.rows}
        view={walk.start}
        keyExtractor={({ id }) => (id === openId ? CARD_KEY : id)}
        onEndReached={walk.listMore}
        ListHeaderComponent={<WalkFilters walk={walk} onMarkAll={markAll} />}
        ListEmptyComponent={<NothingListed walk={walk} onAdd={addExtra} />}
        drawRow={(own) =>
          own.id === openId ? (
            <WalkCard
              own={own}
              isCameraBusy={camera.isBusy}
              onOpen={open}
              onMark={(finding) => mark(own, finding)}
              onNote={(changes) => note(own, changes)}
              onPhoto={() => camera.addFrom('camera')}
              onSplit={() => correct({ kind: 'split', assetId: own.id })}
            />
          ) : (
            <WalkRow own={own} onOpen={open} />
          )
        }
      />
      {correction?.kind === 'split' && (
        <SplitDialog assetId={correction.assetId} onDone={corrected} onClose={close} />
      )}
      {correction?.kind === 'all' && (
        <MarkAllDialog
          assetIds={correction.assetIds}
          name={[view.place?.name, view.class?.name].filter(Boolean).join(' · ')}
          onDone={corrected}
          onClose={close}
        />
      )}
      {correction?.kind === 'extra' && (
        <ExtraAssetDialog
          location={view.place?.key ? view.place.name : undefined}
          classId={view.class?.key || undefined}
          title={walk.rows.length === 0 ? view.search.trim() : undefined}
          onDone={(id) => {
            corrected();
            walk.goTo(id);
          }}
          onClose={close}
        />
      )}
    </Shell>
  );
}
