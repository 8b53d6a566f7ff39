import { StateView } from '../../../components/feedback/StateView';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Walk } from './useWalk';

/** Why the walk lists nothing, and where to go from there. */
export function NothingListed({ walk: { view, isSearch, change }, onAdd }: { walk: Walk; onAdd(): void }) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  const states = {
    noMatch: { icon: 'magnify', onPress: onAdd },
    none: { icon: 'format-list-bulleted', onPress: () => change({ show: 'unchecked' }) },
    partDone: { icon: 'check-circle-outline', onPress: () => change({ place: undefined, class: undefined }) },
    allDone: { icon: 'check-circle-outline', onPress: () => stack.navigate('ProjectResults', { id }) },
  } as const;
  const done = view.place || view.class ? 'partDone' : 'allDone';
  const state = isSearch ? 'noMatch' : view.show === 'unchecked' ? done : 'none';
  const { icon, onPress } = states[state];
  return (
    <StateView
      icon={icon}
      title={t(`visit.${state}.title`)}
      hint={t(`visit.${state}.hint`)}
      action={{ label: t(`visit.${state}.action`), onPress }}
    />
  );
}
