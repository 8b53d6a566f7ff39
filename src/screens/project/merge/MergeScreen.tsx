import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Dialog } from '../../../components/feedback/Dialog';
import { StateView } from '../../../components/feedback/StateView';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import type { MergeQuestion } from '../../../components/feedback/useMergeQuestion';
import { ActionButton, AppText, layouts, Shell } from '../../../components/layout';
import { useBackOut } from '../../../components/layout/useBackOut';
import { useLocale } from '../../../context/settings';
import { isEdited } from '../../../core/merging/history';
import type { Difference, Side } from '../../../core/merging/mergeRecord';
import { describeError } from '../../../locales/describeError';
import { counted } from '../../../locales/names';
import { MergeList } from './MergeList';

/** Offers to merge a file's version of a project, or to import it as a copy. The import waits for the answer. */
export function MergeScreen({ offer, answer, cancel }: MergeQuestion) {
  const locale = useLocale();
  const { t } = locale;
  const { mine, theirs, project, incoming, conflicts, refusal } = offer;
  const [sides, setSides] = useState<ReadonlyMap<string, Side>>(new Map());
  const choose = useLatestCallback((chosen: Difference[], side: Side) =>
    setSides((earlier) => chosen.reduce((all, { key }) => all.set(key, side), new Map(earlier))),
  );
  const [isLeaving, setLeaving] = useState(false);
  const goBack = () => (sides.size > 0 ? setLeaving(true) : cancel());
  useBackOut(goBack);
  useAnnouncement(t('merge.title'));

  const canMerge = !refusal && (incoming.length + conflicts.length > 0 || isEdited(mine, project));
  const isSignedThereOnly = theirs.status === 'complete' && mine.status === 'draft';
  const unanswered = conflicts.length - sides.size;
  const mainAction = canMerge
    ? ({ icon: 'call-merge', label: t('merge.action'), disabled: unanswered > 0 } as const)
    : { label: t('action.close') };

  return (
    <Shell
      isFixed
      title={t('merge.title')}
      subtitle={mine.title.trim() || t('library.untitledProject')}
      onBack={goBack}
      bar={
        <>
          {canMerge && conflicts.length > 0 && (
            <AppText kind="strong" colour={unanswered > 0 ? 'amber' : 'green'} role="status">
              {unanswered > 0 ? t('merge.unanswered', counted(unanswered, locale)) : t('merge.answered')}
            </AppText>
          )}
          <View style={layouts.wrap}>
            {refusal && <ActionButton label={t('action.cancel')} onPress={cancel} />}
            <ActionButton
              isSnug
              filled={Boolean(refusal)}
              label={t('merge.copy')}
              onPress={() => answer('copy')}
            />
            {!refusal && <ActionButton isSnug filled {...mainAction} onPress={() => answer(sides)} />}
          </View>
        </>
      }
    >
      {canMerge ? (
        <MergeList offer={offer} sides={sides} onChoose={choose} />
      ) : refusal ? (
        <StateView
          title={t('merge.refused')}
          hint={`${describeError(refusal, locale)} ${t('merge.refusedHint')}`}
        />
      ) : (
        <StateView
          icon="check"
          title={t('merge.nothingNew')}
          hint={t(isSignedThereOnly ? 'merge.signedThere' : 'merge.nothingNewHint')}
        />
      )}
      {isLeaving && (
        <Dialog
          title={t('merge.discardTitle')}
          text={t('merge.discardText')}
          dismissLabel={t('table.stay')}
          confirm={{ label: t('table.discard'), colour: 'red', onPress: cancel }}
          onDismiss={() => setLeaving(false)}
        />
      )}
    </Shell>
  );
}
