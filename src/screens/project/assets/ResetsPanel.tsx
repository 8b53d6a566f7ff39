import { useMemo } from 'react';
import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { TickBox } from '../../../components/fields/TickBox';
import { AppText, layouts, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { resetsFor, sets, type BulkEdit } from '../../../core/projects/bulkEdit';
import { ADOPTION_FIELDS, VALUATION_FIELDS, type Valuation } from '../../../core/valuation';
import { labelOf } from '../../../locales/describeField';
import { counted } from '../../../locales/names';

interface ResetsPanelProps {
  assets: readonly Valuation[];
  edit: BulkEdit;
  onChange(changes: Partial<BulkEdit>): void;
}

/** Offers to clear each figure that some of the assets have of their own, unless the form sets it. */
export function ResetsPanel({ assets, edit, onChange }: ResetsPanelProps) {
  const locale = useLocale();
  const { t } = locale;
  const offered = useMemo(() => resetsFor(assets), [assets]).filter(({ field }) => !sets(edit, field));
  if (offered.length === 0) return null;
  return (
    <Panel icon="restore" title={t('bulk.resets')}>
      <FieldRemark hint={t('bulk.resetsHint')} />
      <View>
        {offered.map(({ field, count }) => {
          const name = labelOf(field === VALUATION_FIELDS.adopted ? ADOPTION_FIELDS.value : field, locale);
          const others = edit.resets.filter((reset) => reset !== field);
          return (
            <TickBox
              key={field.name}
              aria-label={t('bulk.reset', { name })}
              isTicked={edit.resets.includes(field)}
              onChange={(isTicked) => onChange({ resets: isTicked ? [...others, field] : others })}
            >
              <View style={[layouts.fill, layouts.spread]}>
                <AppText kind="strong">{name}</AppText>
                <FieldRemark hint={t('bulk.haveOwn', counted(count, locale))} />
              </View>
            </TickBox>
          );
        })}
      </View>
    </Panel>
  );
}
