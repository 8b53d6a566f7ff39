import { View } from 'react-native';
import { AppText, layouts, Panel } from '../../../components/layout';
import { FIGURE_GROWTH } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { stepsStated, type ReconciliationStep } from '../../../core/projects/reconciliation';
import { counted } from '../../../locales/names';
import type { SlowFigures } from './useSlowFigures';

function StepRow({ step: { id, lines, units, withoutCost, costs } }: { step: ReconciliationStep }) {
  const locale = useLocale();
  const { t, print } = locale;
  const kind = id === 'valued' ? 'cardTitle' : 'strong';
  const details = [
    t('reconciliation.lines', counted(lines, locale)),
    withoutCost > 0 && t('reconciliation.withoutCost', counted(withoutCost, locale)),
    ...[...costs].map(([currency, cost]) => cost > 0 && `${currency}\u00a0${print.cents(cost)}`),
  ];
  return (
    <View accessible style={layouts.ruled}>
      <View style={layouts.spread}>
        <AppText kind={kind}>{t(`reconciliation.step.${id}`)}</AppText>
        {id !== 'split' && (
          <AppText kind={kind} colour={id === 'valued' ? 'green' : 'text'} isFigure style={layouts.trailing}>
            {t('projects.units', counted(units, locale))}
          </AppText>
        )}
      </View>
      {lines > 0 && (
        <AppText kind="caption" colour="secondary" isFigure>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

/** From the register to what was valued. */
export function ReconciliationPanel({ figures: { reconciliation, coverage } }: { figures: SlowFigures }) {
  const { t } = useLocale();
  return (
    <Panel icon="clipboard-check-outline" title={t('reconciliation.title')}>
      {coverage !== '' && <AppText maxFontSizeMultiplier={FIGURE_GROWTH}>{coverage}</AppText>}
      <View>
        {stepsStated(reconciliation).map((step) => (
          <StepRow key={step.id} step={step} />
        ))}
      </View>
      {reconciliation.currencies.length > 0 && (
        <AppText kind="caption" colour="secondary">
          {t('reconciliation.asRecorded')}
        </AppText>
      )}
    </Panel>
  );
}
