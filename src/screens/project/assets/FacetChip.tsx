import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fieldStyles } from '../../../components/fields/Labelled';
import { AppText, Icon, Touchable } from '../../../components/layout';
import { PALETTE, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { facetsApart, linesWithin } from '../../../core/projects/assetQuery';
import { FacetDialog, facetName, type FacetProps } from './FacetDialog';

/** A long name leaves room for the next chip, on the narrowest phone too. */
const WIDEST_NAME = 120;

interface FacetButtonProps extends Pick<FacetProps, 'facet'> {
  isInUse: boolean;
  chosen?: string;
  /** The dialog, drawn while it is open. */
  children(close: () => void): ReactNode;
}

export function FacetButton({ facet, isInUse, chosen, children }: FacetButtonProps) {
  const label = useLocale().t(`assetList.facet.${facet}`);
  const [isOpen, setOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const colour = isInUse ? 'blue' : 'text';
  return (
    <>
      <Touchable
        aria-label={chosen ? `${label}: ${chosen}` : label}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={[styles.chip, isInUse && styles.inUse]}
      >
        <AppText
          kind="strong"
          colour={colour}
          numberOfLines={1}
          style={{ maxWidth: WIDEST_NAME * fontScale }}
        >
          {chosen ?? label}
        </AppText>
        <Icon name="menu-down" size="title" colour={colour} />
      </Touchable>
      {isOpen && children(() => setOpen(false))}
    </>
  );
}

/** Filters by class, place or sighting. It shows only where it could tell assets apart, or is in use. */
export function FacetChip({ facet, list }: FacetProps) {
  const locale = useLocale();
  const { all } = list;
  const key = list.filters[facet];
  const [example] = useMemo(
    () => (key === undefined ? [] : linesWithin(all, { [facet]: key })),
    [key, facet, all],
  );
  if (key === undefined && !facetsApart(all).includes(facet)) return null;

  return (
    <FacetButton
      facet={facet}
      isInUse={key !== undefined}
      chosen={example && facetName(facet, example, locale)}
    >
      {(close) => <FacetDialog facet={facet} list={list} onClose={close} />}
    </FacetButton>
  );
}

const styles = StyleSheet.create({
  chip: { ...fieldStyles.box, maxWidth: '100%', paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  inUse: { backgroundColor: PALETTE.blueTint, borderColor: PALETTE.blueTint },
});
