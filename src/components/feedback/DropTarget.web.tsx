import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { watchDrops, type Dropped } from '../../services/incomingDrops.web';
import { sourceOfFile } from '../../services/pickFile.web';
import { AppText } from '../layout/AppText';
import { Icon } from '../layout/Icon';
import { Dialog } from './Dialog';
import type { DropTargetProps } from './DropTarget';

/** While its screen is in front, takes one file dropped anywhere in the window, with a hint during the drag. */
export function DropTarget({ takes, onFault, onFile }: DropTargetProps) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const [isOver, setOver] = useState(false);
  const [fault, setFault] = useState<string | null>(null);
  const isOfDialog = onFault !== undefined;

  const take = useEffectEvent((dropped: Dropped) => {
    const refuse = onFault ?? setFault;
    if (typeof dropped === 'string') return refuse(t(`opening.fault.${dropped}`));
    // An export is text with commas, which the table reader would take for CSV.
    if (takes !== 'export' && dropped.type === 'application/json')
      return refuse(t('opening.fault.notATable'));
    onFile(sourceOfFile(dropped), dropped.name);
  });
  useEffect(() => {
    if (!isFocused) return;
    return watchDrops({
      isReady: () => isOfDialog || !document.querySelector('[role=dialog]'),
      onHover: setOver,
      onDrop: (dropped) => take(dropped),
    });
  }, [isFocused, isOfDialog]);

  return (
    <>
      {fault && (
        <Dialog
          title={t('opening.failed')}
          text={fault}
          dismissLabel={t('action.close')}
          onDismiss={() => setFault(null)}
        />
      )}
      {isOver && (
        <Portal>
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <View role="status" style={styles.hint}>
              <Icon name={takes === 'export' ? 'tray-arrow-down' : 'file-table-outline'} size="state" />
              <AppText kind="section" style={styles.centred}>
                {t(`opening.drop.${takes}`)}
              </AppText>
              <AppText colour="subtitle" style={styles.centred}>
                {t(`opening.dropHint.${takes}`)}
              </AppText>
            </View>
          </View>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none', padding: SPACE.lg, backgroundColor: PALETTE.scrim },
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: PALETTE.blue,
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTE.chosen,
  },
  centred: { maxWidth: MEASURE.dialog, textAlign: 'center' },
});
