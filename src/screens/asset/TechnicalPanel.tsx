import { useState } from 'react';
import { View } from 'react-native';
import { TextEntry } from '../../components/fields/TextEntry';
import { useFields } from '../../components/fields/useFields';
import { useRowList } from '../../components/fields/useRowList';
import { arrange } from '../../components/layout/arrange';
import { ChipButton, GlyphButton } from '../../components/layout/buttons';
import { Pair } from '../../components/layout/Columns';
import { FoldedPanel } from '../../components/layout/Panel';
import { useLocale } from '../../context/preferences';
import type { AssetType } from '../../core/choices';
import { DETAIL_ROWS } from '../../core/rowLists';
import type { TechnicalDetail } from '../../core/valuation';
import { counted } from '../../locales/names';

const VEHICLE_LABELS = ['plate', 'engineNumber', 'fuel', 'transmission', 'colour'] as const;
const PLANT_LABELS = ['capacity', 'power', 'origin', 'attachments'] as const;

interface TechnicalRowProps {
  detail: TechnicalDetail;
  isNew: boolean;
  onChange(changes: Partial<TechnicalDetail>): void;
  onDelete(): void;
}

function TechnicalRow({ detail, isNew, onChange, onDelete }: TechnicalRowProps) {
  const { t } = useLocale();
  const form = useFields({ values: detail, order: ['label', 'value'], write: onChange });
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
      <View style={arrange.fill}>
        <Pair least={120}>
          <TextEntry
            {...form.text('label')}
            label={t('details.label')}
            autoFocus={isNew && detail.label === ''}
          />
          <TextEntry
            {...form.text('value')}
            label={t('details.value')}
            autoFocus={isNew && detail.label !== ''}
          />
        </Pair>
      </View>
      <GlyphButton
        icon="delete-outline"
        colour="red"
        label={`${t('action.delete')}: ${detail.label || t('details.label')}`}
        onPress={onDelete}
      />
    </View>
  );
}

/** Label and value rows for the report's technical sheet, with one-tap labels for the asset's type. */
export function TechnicalPanel({ details, type }: { details: TechnicalDetail[]; type: AssetType }) {
  const locale = useLocale();
  const { t } = locale;
  const list = useRowList(DETAIL_ROWS);
  const [newest, setNewest] = useState<string>();
  const unused = (type === 'vehicle' ? VEHICLE_LABELS : PLANT_LABELS)
    .map((key) => t(`details.${key}`))
    .filter((label) => !details.some((detail) => detail.label === label));

  return (
    <FoldedPanel
      icon="format-list-bulleted"
      title={t('details.title')}
      aside={details.length ? t('form.rows', counted(details.length, locale)) : t('form.optional')}
    >
      {details.map((detail, index) => (
        <TechnicalRow
          key={detail.id}
          detail={detail}
          isNew={detail.id === newest}
          onChange={(changes) => list.change(detail.id, changes)}
          onDelete={() => list.remove(detail, index)}
        />
      ))}
      <View style={arrange.wrap}>
        {unused.map((label) => (
          <ChipButton key={label} icon="plus" label={label} onPress={() => setNewest(list.add({ label }))} />
        ))}
        <ChipButton icon="plus" label={t('details.other')} onPress={() => setNewest(list.add())} />
      </View>
    </FoldedPanel>
  );
}
