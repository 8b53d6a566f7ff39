import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, FigureLine, FoldedPanel, LinkButton } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { AssetLine } from '../../../core/projects/assetLine';
import { isValuedByClass, lineWorking } from '../../../core/projects/lineWorking';
import { className } from '../../../locales/describeProject';
import { StepLines } from '../../methods/StepsPanel';

function Working({ line }: { line: AssetLine }) {
  const locale = useLocale();
  const { t, print } = locale;
  const working = lineWorking(line);
  if (!working) return <AppText colour="secondary">{t('methods.stepsPending')}</AppText>;
  const { byClass, unitValue, quantity, roundingStep } = working;
  const product = t('assetLine.product', { unit: print.cents(unitValue), quantity: print.asRead(quantity) });
  return (
    <>
      {byClass && <AppText>{t('assetLine.curve', { curve: t(`method.${byClass.curve}`) })}</AppText>}
      <View>
        {byClass ? (
          <StepLines steps={byClass.steps} />
        ) : (
          <FigureLine label={t('assetLine.unitValue')} figure={print.cents(unitValue)} />
        )}
        <FigureLine
          label={t('assetLine.value')}
          figure={print.money(line.value!)}
          colour="green"
          remark={
            roundingStep ? t('assetLine.rounded', { product, step: print.money(roundingStep) }) : product
          }
        />
      </View>
      {byClass && <FieldRemark hint={t('methods.legend')} />}
    </>
  );
}

/** From the asset's cost to its line, step by step. */
export function LineWorkingPanel({ line, startsOpen }: { line: AssetLine; startsOpen?: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const {
    own,
    source,
    terms: { assetClass },
  } = line;
  return (
    <FoldedPanel
      icon="function-variant"
      title={t('assetLine.working')}
      aside={t(source ? `lineSource.${source}` : 'assetLine.none')}
      startsOpen={startsOpen}
    >
      {isValuedByClass(line) && assetClass.id !== '' && (
        <LinkButton
          icon="shape-outline"
          label={t('assetLine.byClass', { name: className(assetClass, locale) })}
          onPress={() => stack.navigate('ProjectClass', { id: own.projectId!, classId: assetClass.id })}
        />
      )}
      <Working line={line} />
    </FoldedPanel>
  );
}
