import { useState } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import { Prompt } from '../../components/feedback/Prompt';
import { TextEntry } from '../../components/fields/TextEntry';
import { arrange } from '../../components/layout/arrange';
import { GlyphButton, LinkButton } from '../../components/layout/buttons';
import { Glyph } from '../../components/layout/Glyph';
import { PhotoImage } from '../../components/layout/PhotoImage';
import { Txt } from '../../components/layout/Txt';
import { PALETTE, SPACE, type Colour } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { useEdit } from '../../context/workspace';
import type { AssetPhoto } from '../../core/valuation';

export function MissingPhoto({ colour }: { colour: Colour }) {
  const { t } = useLocale();
  return (
    <View style={styles.missing}>
      <Glyph name="image-off-outline" size="tile" colour={colour} />
      <Txt kind="caption" colour={colour} style={arrange.centred}>
        {t('photos.missing')}
      </Txt>
    </View>
  );
}

interface LightboxProps {
  photos: AssetPhoto[];
  index: number;
  /** Null closes it. */
  onView(index: number | null): void;
}

/** One photo on a dark screen, where it is captioned, moved or removed. */
export function Lightbox({ photos, index, onView }: LightboxProps) {
  const { t } = useLocale();
  const edit = useEdit();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isRemoving, setRemoving] = useState(false);
  const photo = photos[index]!;
  const [isFirst, isLast] = [index === 0, index === photos.length - 1];

  /** Takes the photo out of the list, and puts a version of it back at a place. */
  const place = (version: AssetPhoto | null, at = index) =>
    edit((open) => {
      const others = open.photos.filter(({ id }) => id !== photo.id);
      return { ...open, photos: version ? [...others.slice(0, at), version, ...others.slice(at)] : others };
    });

  function moveTo(at: number) {
    place(photo, at);
    onView(at);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos.title')}
      onRequestClose={() => (isRemoving ? setRemoving(false) : onView(null))}
    >
      <StatusBar style="light" />
      <Portal.Host>
        <View
          style={[
            styles.dark,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <KeyboardAvoidingView behavior="padding" style={[arrange.fill, arrange.content]}>
            <View style={[arrange.row, styles.top]}>
              <GlyphButton
                icon="close"
                colour="surface"
                label={t('action.close')}
                onPress={() => onView(null)}
              />
              <Txt kind="cardTitle" colour="surface" style={arrange.fill}>
                {t('photos.count', { number: String(index + 1), limit: String(photos.length) })}
              </Txt>
              <GlyphButton
                icon="chevron-left"
                colour="surface"
                label={t('photos.previous')}
                disabled={isFirst}
                onPress={() => onView(index - 1)}
              />
              <GlyphButton
                icon="chevron-right"
                colour="surface"
                label={t('photos.next')}
                disabled={isLast}
                onPress={() => onView(index + 1)}
              />
            </View>
            <View style={arrange.fill}>
              <PhotoImage isFullSize uri={photo.localUri} placeholder={<MissingPhoto colour="surface" />} />
            </View>
            <View style={[arrange.card, styles.tools]}>
              <TextEntry
                key={photo.id}
                label={t('photos.caption')}
                value={photo.caption}
                onChange={(caption) => place({ ...photo, caption })}
              />
              <View style={arrange.spread}>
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
          </KeyboardAvoidingView>
        </View>
        {isRemoving && (
          <Prompt
            title={t('photos.removeTitle')}
            text={t('photos.removeWarning')}
            onDismiss={() => setRemoving(false)}
            confirm={{ label: t('photos.remove'), colour: 'red', onPress: () => place(null) }}
          />
        )}
      </Portal.Host>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: PALETTE.viewer },
  top: { padding: SPACE.xs },
  tools: { margin: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.xs },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
