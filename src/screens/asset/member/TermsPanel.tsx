import { View } from 'react-native';
import { FigureLine, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { VALUATION_FIELDS, type Valuation } from '../../../core/valuation';
import { fieldText, labelOf } from '../../../locales/describeField';

const { valuationDate, currency, roundingMode } = VALUATION_FIELDS;

/** What is the same for all of a project's assets, and is changed there. */
export function TermsPanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  return (
    <Panel icon="calendar-check-outline" title={locale.t('member.terms')}>
      <View>
        {[valuationDate, currency, roundingMode].map((field) => (
          <FigureLine
            key={field.name}
            label={labelOf(field, locale)}
            figure={fieldText(field, valuation[field.key], valuation, locale)}
          />
        ))}
      </View>
    </Panel>
  );
}
