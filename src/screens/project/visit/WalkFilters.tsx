import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { AppText, ChipButton, layouts, LinkButton } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { linesInOrder, linesWithin } from '../../../core/projects/assetQuery';
import { VALUATION_FIELDS } from '../../../core/valuation';
import type { Sighting } from '../../../core/visit/walk';
import { FacetButton } from '../assets/FacetChip';
import { FacetDialog, facetName } from '../assets/FacetDialog';
import { useAhead } from '../assets/useAhead';
import { useFoldedTexts } from '../assets/useFoldedTexts';
import { describeProgress } from './describeFinding';
import type { Walk } from './useWalk';

/** Every place or class with its progress. It goes through all the assets, so it is worked out only when asked for. */
function PartsDialog({ facet, walk, onClose }: { facet: 'place' | 'class'; walk: Walk; onClose(): void }) {
  const locale = useLocale();
  const all = linesInOrder(useOpenProject());
  const filters = { place: walk.view.place?.key, class: walk.view.class?.key };
  const partOf = (key: string) => ({
    key,
    name: facetName(facet, linesWithin(all, { [facet]: key })[0]!, locale),
  });
  return (
    <FacetDialog
      facet={facet}
      list={{
        all,
        filters,
        filterBy: (_, key) => walk.change({ [facet]: key === undefined ? key : partOf(key) }),
      }}
      describe={(lines) =>
        describeProgress(lines.filter(({ own }) => own.sighting !== 'unchecked').length, lines.length, locale)
      }
      onClose={onClose}
    />
  );
}

export function WalkFilters({ walk, onMarkAll }: { walk: Walk; onMarkAll(): void }) {
  const { t, print } = useLocale();
  const { view, progress, rows, isSearch } = walk;
  const [shown, show] = useAhead(view.show, (next) => walk.change({ show: next }));
  useFoldedTexts();
  useAnnouncement(isSearch && rows.length === 0 && t('library.noMatch'));
  if (isSearch) return rows.length > 0 && <AppText colour="subtitle">{t('visit.everywhere')}</AppText>;

  const chipOf = (sighting: Sighting) => (
    <ChipButton
      key={sighting}
      label={t(`visit.show.${sighting}`, { total: print.money(progress[sighting]) })}
      isOn={sighting === shown}
      onPress={() => show(sighting)}
    />
  );
  const checked = VALUATION_FIELDS.sighting.options.filter(
    (sighting) => sighting !== 'unchecked' && (sighting === view.show || progress[sighting] > 0),
  );
  return (
    <View>
      {/* One line however many chips there are, so that the open card stays under the thumb. */}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t('assetList.show')} style={layouts.row}>
          {chipOf('unchecked')}
          {(['place', 'class'] as const).map((facet) => (
            <FacetButton
              key={facet}
              facet={facet}
              isInUse={view[facet] !== undefined}
              chosen={view[facet]?.name}
            >
              {(close) => <PartsDialog facet={facet} walk={walk} onClose={close} />}
            </FacetButton>
          ))}
          {checked.map(chipOf)}
        </View>
      </ScrollView>
      {(view.place || view.class) && view.show === 'unchecked' && progress.unchecked > 0 && (
        <LinkButton icon="check-all" label={t('visit.markAll')} onPress={onMarkAll} />
      )}
    </View>
  );
}
