import { View } from 'react-native';
import { usePaced } from '../../../components/feedback/usePaced';
import { FigureLine } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { chosenTotal } from '../../../core/merging/chosenTotal';
import type { Side } from '../../../core/merging/mergeRecord';
import type { Project } from '../../../core/projects/project';
import { tallyInSteps, totalsOf } from '../../../core/projects/totals';
import { remembered } from '../../../core/remembered';
import { totalLabel } from '../../../locales/describeProject';
import { DASH } from '../../../locales/printNumber';
import type { MergeOffer } from '../../../services/transfer/mergeProject';

const totalWith = remembered<MergeOffer, ReturnType<typeof chosenTotal>>(chosenTotal);

interface MergeTotalsProps {
  offer: MergeOffer;
  /** Null until every conflict has its answer. */
  sides: ReadonlyMap<string, Side> | null;
}

/** The total before and after. */
export function MergeTotals({ offer, sides }: MergeTotalsProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { done, progress } = usePaced(sides, async (checkpoint) => {
    async function totalOf(project: Project) {
      await tallyInSteps(project, checkpoint);
      return { ...totalsOf(project), currency: project.currency };
    }
    return {
      before: await totalOf(offer.mine),
      after: await (sides?.size ? totalWith(offer)(sides, checkpoint) : totalOf(offer.project)),
    };
  });
  const line = (when: 'before' | 'after', totals = done?.result[when]) => ({
    label: totalLabel(totals ?? { unvalued: 0 }, locale, t(`merge.${when}`)),
    figure: totals ? `${totals.currency} ${print.money(totals.total)}` : DASH,
  });

  return (
    <View>
      <FigureLine {...line('before')} />
      {progress === null ? (
        <FigureLine
          colour="green"
          {...line('after')}
          remark={(done ? done.input : sides) ? undefined : t('merge.provisional')}
        />
      ) : (
        <FigureLine label={t('merge.after')} figure={t('projects.totalling')} />
      )}
    </View>
  );
}
