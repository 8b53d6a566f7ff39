import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { RadioRow } from '../../../components/fields/choices';
import { SearchedChoices } from '../../../components/fields/SearchedChoices';
import { useLocale } from '../../../context/settings';
import type { AssetLine } from '../../../core/projects/assetLine';
import { groupsBy, linesWithin, type Facet } from '../../../core/projects/assetQuery';
import { fold, holdsEveryWord } from '../../../core/text';
import { className } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import { counted, titleOf } from '../../../locales/names';
import type { ShownAssets } from './useAssetList';

/** A longer list of choices can be searched. */
const MOST_UNSEARCHED = 10;

/** Padded, so that "Room 2" comes before "Room 10". */
const sortKey = (name: string) => fold(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export function facetName(facet: Facet, { own, terms }: AssetLine, locale: Locale): string {
  if (facet === 'class') return className(terms.assetClass, locale);
  if (facet === 'sighting') return locale.t(`sighting.${own.sighting}`);
  if (facet === 'description') return titleOf(own, locale);
  return own.asset.location.trim() || locale.t('assetList.noPlace');
}

export interface FacetProps {
  facet: Exclude<Facet, 'description'>;
  list: Pick<ShownAssets, 'all' | 'filters' | 'filterBy'>;
}

interface FacetDialogProps extends FacetProps {
  /** What is said of each choice's lines, in place of their count. */
  describe?(lines: readonly AssetLine[]): string;
  onClose(): void;
}

export function FacetDialog({
  facet,
  list: { all, filters, filterBy },
  describe,
  onClose,
}: FacetDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const label = t(`assetList.facet.${facet}`);
  const choices = useMemo(() => {
    const lines = linesWithin(all, { ...filters, [facet]: undefined });
    return [
      { key: undefined, name: locale.t(`assetList.any.${facet}`), lines },
      ...groupsBy(facet, lines)
        .map((one) => ({ ...one, name: facetName(facet, one.lines[0], locale) }))
        .map((one) => ({ ...one, place: sortKey(one.name) }))
        .sort((a, b) => (a.place < b.place ? -1 : 1)),
    ].map((one) => ({
      ...one,
      hint: describe?.(one.lines) ?? locale.t('projects.assets', counted(one.lines.length, locale)),
    }));
  }, [all, filters, facet, describe, locale]);

  const rowsFor = (search: string) =>
    choices
      .filter(({ name }) => holdsEveryWord(name, search))
      .map(({ key, name, hint }) => ({
        id: JSON.stringify([key]),
        name,
        hint,
        isOn: key === filters[facet],
        onPress() {
          onClose();
          filterBy(facet, key);
        },
      }));

  const isDue = useDeferredValue(true, false);
  const isLong = choices.length > MOST_UNSEARCHED;
  return (
    <Dialog title={label} isFixed={isLong} onDismiss={onClose}>
      {isLong ? (
        isDue && (
          <SearchedChoices
            label={label}
            searchLabel={t('assetList.searchChoices')}
            noMatch={t('library.noMatch')}
            rowsFor={rowsFor}
          />
        )
      ) : (
        <View role="radiogroup" aria-label={label}>
          {rowsFor('').map(({ id, ...row }) => (
            <RadioRow key={id} {...row} />
          ))}
        </View>
      )}
    </Dialog>
  );
}
