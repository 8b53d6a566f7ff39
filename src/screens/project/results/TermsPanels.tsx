import { View } from 'react-native';
import { Segments } from '../../../components/fields/choices';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FlagEntry } from '../../../components/fields/FlagEntry';
import { FoldedPanel, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Field } from '../../../core/fields/field';
import { PROJECT_FIELDS, type Project } from '../../../core/projects/project';
import type { Totals } from '../../../core/projects/totals';
import { useOwnFields } from '../overview/useOwnFields';
import { FoldedShares } from './FoldedShares';

const { premise, roundingMode, orderlyPercent, forcedPercent, omittedAnnexes } = PROJECT_FIELDS;

export function PremisePanel({ project }: { project: Project }) {
  const { t } = useLocale();
  const form = useOwnFields(project, { premise, roundingMode });
  return (
    <Panel icon="tune-variant" title={t('projectResults.terms')}>
      <FieldEntry {...form.wire(premise)} />
      <FieldEntry {...form.wire(roundingMode)} as={Segments} hint={t('projectResults.roundingHint')} />
    </Panel>
  );
}

export function SharesPanel({ project, totals }: { project: Project; totals: Totals }) {
  const { t, print } = useLocale();
  const form = useOwnFields(project, { orderlyPercent, forcedPercent });
  const { orderlyTotal, forcedTotal } = totals;
  const entry = (field: Field, total: number | null) => ({
    ...form.wire(field),
    hint: total === null ? undefined : `${project.currency} ${print.money(total)}`,
  });
  const entries = [entry(orderlyPercent, orderlyTotal), entry(forcedPercent, forcedTotal)];
  return <FoldedShares entries={entries} hint={t('projectResults.liquidationHint')} />;
}

export function AnnexesPanel({ project }: { project: Project }) {
  const { t } = useLocale();
  const { value: omitted, onChange } = useOwnFields(project, { omittedAnnexes }).wire(omittedAnnexes);
  const all = omittedAnnexes.options;
  const counts = { included: String(all.length - omitted.length), total: String(all.length) };
  return (
    <FoldedPanel
      icon="paperclip"
      title={t('projectResults.annexes')}
      aside={t('projectResults.annexCount', counts)}
    >
      <View>
        {all.map((annex) => (
          <FlagEntry
            key={annex}
            isQuestion={false}
            label={t(`projectResults.annex.${annex}`)}
            value={!omitted.includes(annex)}
            onChange={(isIn) =>
              onChange(all.filter((one) => (one === annex ? !isIn : omitted.includes(one))))
            }
          />
        ))}
      </View>
    </FoldedPanel>
  );
}
