import type { ComponentProps } from 'react';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FieldRemark } from '../../../components/fields/Labelled';
import { FoldedPanel, Pair } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { fieldText } from '../../../locales/describeField';
import { DASH } from '../../../locales/printNumber';

/** The two liquidation percentages of a project or a class, folded under a heading that states them. */
export function FoldedShares({
  entries,
  hint,
}: {
  entries: ComponentProps<typeof FieldEntry>[];
  hint?: string;
}) {
  const locale = useLocale();
  const { t } = locale;
  const shares = entries.map(({ field, value }) => fieldText(field, value, undefined, locale) || DASH);
  const aside = entries.some(({ value }) => value !== null) ? shares.join(' · ') : t('form.optional');
  return (
    <FoldedPanel icon="sale-outline" title={t('liquidation.title')} aside={aside}>
      <FieldRemark hint={hint} />
      <Pair>
        {entries.map((entry) => (
          <FieldEntry key={entry.field.key} {...entry} />
        ))}
      </Pair>
    </FoldedPanel>
  );
}
