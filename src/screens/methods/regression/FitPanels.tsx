import { StyleSheet, View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, FigureLine, FoldedPanel, layouts, Panel, usePaging } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { appraise } from '../../../core/appraise';
import { priceResiduals, type RegressionModel } from '../../../core/methods/regression';
import { worstFirst, worstFitting } from '../../../core/statistics/inference';
import type { Valuation } from '../../../core/valuation';
import type { Fact } from '../../../locales/describeOutcome';
import { describeCoefficients, describeFit } from '../../../locales/describeRegression';
import { FormChoice } from './FormChoice';

function FigureTile({ label, text }: Fact) {
  return (
    <View accessible style={[layouts.inset, styles.tile]}>
      <AppText kind="badge" colour="secondary" style={layouts.centred}>
        {label}
      </AppText>
      <AppText kind="strong" isFigure style={layouts.centred}>
        {text}
      </AppText>
    </View>
  );
}

function Residuals({ model }: { model: RegressionModel }) {
  const { t, print } = useLocale();
  const { statistics, isLog } = model;
  const residuals = priceResiduals(model);
  const worst = worstFitting(statistics);
  const { shown, pager } = usePaging(worstFirst(statistics));
  return (
    <View style={layouts.tight}>
      <AppText kind="strong">{t('regression.residuals')}</AppText>
      <FieldRemark hint={t(isLog ? 'fit.logResidualHint' : 'regression.residualHint')} />
      <View>
        {shown.map(({ row }) => (
          <FigureLine
            key={row}
            label={t('regression.row', { row: String(row + 1) })}
            figure={print.cents(residuals[row]!)}
            colour={worst.has(row) ? 'amber' : 'text'}
          />
        ))}
      </View>
      {pager}
    </View>
  );
}

/** The form, the coefficients and R², with the rest of the statistics folded beneath. */
export function FitPanels({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const model = appraise(valuation).regression;
  if (!model) return null;
  const { r2, confidence80, ...more } = describeFit(model, locale);
  const terms = describeCoefficients(model, valuation, locale);
  return (
    <>
      <Panel icon="chart-scatter-plot" title={t('regression.fit')}>
        <FormChoice valuation={valuation} />
        <View style={layouts.wrap}>
          <FigureTile {...r2} />
          <FigureTile {...confidence80} />
        </View>
        <View>
          {terms.map(({ label, coefficient }, j) => (
            <FigureLine key={j} label={label} figure={coefficient} />
          ))}
        </View>
        {model.isLog && <FieldRemark hint={t('fit.logHint')} />}
      </Panel>
      <FoldedPanel icon="sigma" title={t('regression.statistics')}>
        <View style={layouts.wrap}>
          {Object.values(more).map((fact) => (
            <FigureTile key={fact.label} {...fact} />
          ))}
        </View>
        <View>
          {terms.map(({ label, standardError, p }, j) => (
            <FigureLine
              key={j}
              label={label}
              figure={`${t('regression.p')} ${p}`}
              remark={`${t('regression.standardError')} ${standardError}`}
            />
          ))}
        </View>
        <Residuals model={model} />
      </FoldedPanel>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, maxWidth: '100%', gap: SPACE.xs } });
