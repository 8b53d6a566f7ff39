import { StyleSheet, View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { AppText, layouts, Panel, PhotoImage, TileButton, Touchable } from '../../components/layout';
import { MEASURE, PALETTE, RADIUS } from '../../constants/tokens';
import { useRouteId, useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import { LIMITS } from '../../core/limits';
import type { AssetPhoto } from '../../core/valuation';
import { IntakeNotice } from './IntakeNotice';
import { MissingPhoto } from './MissingPhoto';
import { usePhotoIntake } from './usePhotoIntake';

export function PhotosPanel({ photos, recovered }: { photos: AssetPhoto[]; recovered?: string[] }) {
  const { t } = useLocale();
  const { addFrom, isBusy, failure } = usePhotoIntake(useValuationEditor(), recovered);
  const stack = useStack();
  const valuationId = useRouteId();
  const limit = String(LIMITS.photos);
  const isClosed = isBusy || photos.length >= LIMITS.photos;

  return (
    <Panel
      icon="camera"
      title={t('photos.title')}
      aside={isBusy ? t('photos.adding') : t('photos.count', { number: String(photos.length), limit })}
    >
      {photos.length > 0 && (
        <>
          <View style={layouts.wrap}>
            {photos.map(({ id, localUri, caption }, index) => (
              <Touchable
                key={id}
                aria-label={`${t('photos.numbered', { number: String(index + 1) })} ${caption}`.trim()}
                onPress={() => stack.navigate('Photo', { id: valuationId, index })}
                style={[layouts.tight, styles.cell]}
              >
                <View style={styles.thumbnail}>
                  <PhotoImage uri={localUri} placeholder={<MissingPhoto colour="subtitle" />} />
                </View>
                {caption ? (
                  <AppText kind="caption" colour="secondary" numberOfLines={1}>
                    {caption}
                  </AppText>
                ) : null}
              </Touchable>
            ))}
          </View>
          <FieldRemark hint={t('photos.leadHint')} />
        </>
      )}
      <View style={layouts.wrap}>
        <TileButton
          icon="camera-plus"
          label={t('photos.camera')}
          disabled={isClosed}
          onPress={() => addFrom('camera')}
        />
        <TileButton
          icon="image-multiple"
          label={t('photos.gallery')}
          disabled={isClosed}
          onPress={() => addFrom('gallery')}
        />
      </View>
      {failure && <IntakeNotice failure={failure} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cell: { width: MEASURE.thumbnail },
  thumbnail: {
    height: MEASURE.thumbnail,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.tonal,
  },
});
