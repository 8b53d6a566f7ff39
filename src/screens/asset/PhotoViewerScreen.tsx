import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { SaveFailure } from '../../components/feedback/SaveFailure';
import { TextEntry } from '../../components/fields/TextEntry';
import {
  AboveKeyboard,
  AppText,
  GivesWay,
  IconButton,
  layouts,
  LinkButton,
  SafeFrame,
  Scroller,
} from '../../components/layout';
import { PALETTE, SPACE } from '../../constants/tokens';
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useEdit, useOpenValuation } from '../../context/workspace';
import type { AssetPhoto } from '../../core/valuation';
import { ZoomablePhoto } from './zoom/ZoomablePhoto';

/** One photo on a dark screen, where it is examined, captioned, moved or removed. */
export function PhotoViewerScreen({ navigation, route }: RouteProps<'Photo'>) {
  const { t } = useLocale();
  const edit = useEdit();
  const { photos } = useOpenValuation();
  const [wanted, view] = useState(route.params.index);
  const [isRemoving, setRemoving] = useState(false);
  const { width, height } = useWindowDimensions();
  // From iOS 26 a swipe anywhere goes back, and would take the photo's own swipes and drags.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  const isLandscape = width > height;
  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  if (!photo) return <View style={styles.dark} />;
  const [isFirst, isLast] = [index === 0, index === photos.length - 1];

  /** Takes the photo out of the list, and puts a version of it back at a place. */
  const place = (version: AssetPhoto | null, at = index) =>
    edit((open) => {
      const others = open.photos.filter(({ id }) => id !== photo.id);
      return { ...open, photos: version ? [...others.slice(0, at), version, ...others.slice(at)] : others };
    });

  const close = () => navigation.isFocused() && navigation.goBack();

  function remove() {
    if (photos.length === 1) close();
    place(null);
  }

  function moveTo(at: number) {
    place(photo!, at);
    view(at);
  }

  return (
    <SafeFrame role="main" style={styles.dark}>
      <StatusBar style="light" />
      <AboveKeyboard style={[layouts.fill, layouts.content]}>
        <GivesWay style={[layouts.row, styles.top]}>
          <IconButton icon="close" colour="surface" label={t('action.close')} onPress={close} />
          <AppText kind="cardTitle" colour="surface" style={layouts.fill}>
            {t('photos.count', { number: String(index + 1), limit: String(photos.length) })}
          </AppText>
          <IconButton
            icon="chevron-left"
            colour="surface"
            label={t('photos.previous')}
            disabled={isFirst}
            onPress={() => view(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            colour="surface"
            label={t('photos.next')}
            disabled={isLast}
            onPress={() => view(index + 1)}
          />
        </GivesWay>
        <SaveFailure />
        <View style={[layouts.fill, isLandscape && styles.sideBySide]}>
          <ZoomablePhoto
            key={photo.id}
            uri={photo.localUri}
            onSwipe={(step) => photos[index + step] && view(index + step)}
          />
          <Scroller style={[styles.tray, isLandscape && styles.beside]}>
            <View style={[layouts.card, styles.tools]}>
              <TextEntry
                key={photo.id}
                label={t('photos.caption')}
                value={photo.caption}
                onChange={(caption) => place({ ...photo, caption })}
              />
              <View style={layouts.spread}>
                <LinkButton
                  icon="arrow-left"
                  label={t('photos.moveEarlier')}
                  disabled={isFirst}
                  onPress={() => moveTo(index - 1)}
                />
                <LinkButton
                  icon="arrow-right"
                  label={t('photos.moveLater')}
                  disabled={isLast}
                  onPress={() => moveTo(index + 1)}
                />
                <LinkButton
                  icon="delete-outline"
                  colour="red"
                  label={t('photos.remove')}
                  onPress={() => setRemoving(true)}
                />
              </View>
            </View>
          </Scroller>
        </View>
      </AboveKeyboard>
      {isRemoving && (
        <Dialog
          title={t('photos.removeTitle')}
          text={t('photos.removeWarning')}
          onDismiss={() => setRemoving(false)}
          confirm={{ label: t('photos.remove'), colour: 'red', onPress: remove }}
        />
      )}
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: PALETTE.viewer },
  top: { padding: SPACE.xs },
  tray: { flexGrow: 0 },
  tools: { margin: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.xs },
  sideBySide: { flexDirection: 'row' },
  beside: { width: '32%' },
});
