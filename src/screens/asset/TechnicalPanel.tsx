import { useState } from 'react';
import { View } from 'react-native';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { useRecordFields } from '../../components/fields/useFields';
import { useRowList } from '../../components/fields/useRowList';
import { ChipButton, FoldedPanel, IconButton, layouts, Pair } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { ASSET_FIELDS, DETAIL_FIELDS, type AssetType, type TechnicalDetail } from '../../core/fields/asset';
import { detailLabel, oneTapLabels } from '../../locales/detailLabels';
import { counted } from '../../locales/names';

interface TechnicalRowProps {
  detail: TechnicalDetail;
  isNew: boolean;
  onChange(changes: Partial<TechnicalDetail>): void;
  onDelete(): void;
}

function TechnicalRow({ detail, isNew, onChange, onDelete }: TechnicalRowProps) {
  const locale = useLocale();
  const { t } = locale;
  // "Color" on the way to "Color code" must not turn into "Colour" under the caret.
  const [typed, setTyped] = useState<string>();
  const label = detail.label === typed ? typed : detailLabel(detail.label, locale);
  const form = useRecordFields(DETAIL_FIELDS, { ...detail, label }, (changes) => {
    setTyped(changes.label);
    onChange(changes);
  });
  return (
    <View style={[layouts.ruled, { flexDirection: 'row', alignItems: 'flex-end' }]}>
      <View style={layouts.fill}>
        <Pair least={120}>
          <FieldEntry {...form.wire(DETAIL_FIELDS.label)} autoFocus={isNew && detail.label === ''} />
          <FieldEntry {...form.wire(DETAIL_FIELDS.value)} autoFocus={isNew && detail.label !== ''} />
        </Pair>
      </View>
      <IconButton
        icon="delete-outline"
        colour="red"
        label={`${t('action.delete')}: ${label || t('field.detailLabel')}`}
        onPress={onDelete}
      />
    </View>
  );
}

/** Label and value rows for the report's technical sheet, with one-tap labels for the asset's type. */
export function TechnicalPanel({ details, type }: { details: TechnicalDetail[]; type: AssetType }) {
  const locale = useLocale();
  const { t } = locale;
  const list = useRowList(ASSET_FIELDS.details);
  const [newest, setNewest] = useState<string>();
  const used = details.map(({ label }) => detailLabel(label, locale));
  const unused = oneTapLabels(type, locale).filter((label) => !used.includes(label));

  return (
    <FoldedPanel
      icon="format-list-bulleted"
      title={t('details.title')}
      aside={details.length ? t('form.rows', counted(details.length, locale)) : t('form.optional')}
    >
      {details.map((detail) => (
        <TechnicalRow
          key={detail.id}
          detail={detail}
          isNew={detail.id === newest}
          onChange={(changes) => list.change(detail.id, changes)}
          onDelete={() => list.remove(detail.id)}
        />
      ))}
      <View style={layouts.wrap}>
        {unused.map((label) => (
          <ChipButton key={label} icon="plus" label={label} onPress={() => setNewest(list.add({ label }))} />
        ))}
        <ChipButton icon="plus" label={t('details.other')} onPress={() => setNewest(list.add())} />
      </View>
    </FoldedPanel>
  );
}
