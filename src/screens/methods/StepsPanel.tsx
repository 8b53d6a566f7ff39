import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { AppText, FigureLine, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { WorkedStep } from '../../core/formulas/working';
import type { MethodId } from '../../core/methods';
import { describeStep } from '../../locales/describeStep';

export function StepLines({ steps }: { steps: WorkedStep[] }) {
  const locale = useLocale();
  return steps.map((step, i) => {
    const { label, formula, worked, result } = describeStep(step, locale);
    return <FigureLine key={i} label={label} figure={result} remark={`${formula}\n${worked}`} />;
  });
}

export function StepsPanel({ method, steps }: { method: MethodId; steps: WorkedStep[] | null }) {
  const locale = useLocale();
  return (
    <Panel icon="function-variant" title={locale.t('methods.steps')}>
      <View>
        {!steps && <AppText colour="secondary">{locale.t('methods.stepsPending')}</AppText>}
        {steps && <StepLines steps={steps} />}
      </View>
      {steps && <FieldRemark hint={locale.word(`${method}.legend`) || locale.t('methods.legend')} />}
    </Panel>
  );
}
