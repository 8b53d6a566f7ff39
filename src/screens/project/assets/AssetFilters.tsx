import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { RadioRows } from '../../../components/fields/choices';
import { TickBox } from '../../../components/fields/TickBox';
import { AppText, ChipButton, layouts, LinkButton } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { counted } from '../../../locales/names';
import { FacetChip } from './FacetChip';
import { useAhead } from './useAhead';
import { ASSET_ORDERS, type ShownAssets } from './useAssetList';
import type { AssetSelection } from './useAssetSelection';
import { useFoldedTexts } from './useFoldedTexts';

function OrderChoice({ list: { order, setOrder } }: { list: ShownAssets }) {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const label = t('library.sortBy');
  return (
    <>
      <LinkButton icon="sort" label={t(`assetList.order.${order}`)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={label} onDismiss={() => setOpen(false)}>
          <RadioRows
            label={label}
            options={ASSET_ORDERS}
            value={order}
            nameOf={(option) => t(`assetList.order.${option}`)}
            hintOf={(option) => t(`assetList.orderHint.${option}`)}
            onChange={(option) => {
              setOpen(false);
              setOrder(option);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

function ShowChoice({ list }: { list: ShownAssets }) {
  const { t, print } = useLocale();
  const [isAttentionOnly, setAttentionOnly] = useAhead(list.isAttentionOnly, list.setAttentionOnly);
  return (
    <View role="radiogroup" aria-label={t('assetList.show')} style={[layouts.wrap, { flexShrink: 1 }]}>
      {(['all', 'attention'] as const).map((show) => (
        <ChipButton
          key={show}
          label={t(`assetList.${show}`, { total: print.money(list.counts[show]) })}
          isOn={isAttentionOnly === (show === 'attention')}
          onPress={() => setAttentionOnly(show === 'attention')}
        />
      ))}
    </View>
  );
}

interface AssetFiltersProps {
  list: ShownAssets;
  selection: AssetSelection;
}

/** What leads the rows: the tick for all of them, the way back to the groups, or their count. */
function ListLead({ list: { lines, groups, filters, filterBy }, selection }: AssetFiltersProps) {
  const locale = useLocale();
  const { t } = locale;
  const [isAllTicked, tickAll] = useAhead(selection.lines?.length === lines.length, (isTicked) =>
    selection.tick(lines, isTicked),
  );
  if (selection.lines && lines.length > 0)
    return (
      <TickBox isTicked={isAllTicked} onChange={tickAll} style={{ paddingLeft: SPACE.md }}>
        <AppText kind="strong">{t('assetList.selectAll', counted(lines.length, locale))}</AppText>
      </TickBox>
    );
  if (filters.description !== undefined)
    return (
      <LinkButton
        icon="chevron-left"
        label={t('assetList.allDescriptions')}
        onPress={() => filterBy('description', undefined)}
      />
    );
  return (
    <AppText colour="subtitle">
      {t(groups ? 'assetList.descriptions' : 'projects.assets', counted((groups ?? lines).length, locale))}
    </AppText>
  );
}

export function AssetFilters({ list, selection }: AssetFiltersProps) {
  const locale = useLocale();
  const { t } = locale;
  useFoldedTexts();
  useAnnouncement(list.search !== '' && t('library.found', counted(list.lines.length, locale)));
  return (
    <View>
      <View style={layouts.wrap}>
        <ShowChoice list={list} />
        <FacetChip facet="class" list={list} />
        <FacetChip facet="place" list={list} />
        <FacetChip facet="sighting" list={list} />
      </View>
      <View style={layouts.spread}>
        <ListLead list={list} selection={selection} />
        <OrderChoice list={list} />
      </View>
    </View>
  );
}
