import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { IconButton, layouts, PhotoImage } from '../../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { MissingPhoto } from '../MissingPhoto';
import { CLOSEST_SCALE, WHOLE } from './framing';
import { createLens } from './lens';

const ZOOM_STEP = 2;
const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

interface ZoomablePhotoProps {
  uri: string;
  /** Asks for the next photo with 1, and the previous with -1. */
  onSwipe(step: number): void;
}

/** A photo to pinch, double-tap, drag and swipe. Buttons zoom and move it too. */
export function ZoomablePhoto({ uri, onSwipe }: ZoomablePhotoProps) {
  const { t } = useLocale();
  const [scale, setScale] = useState(WHOLE.scale);
  const swipe = useLatestCallback(onSwipe);
  const [lens] = useState(() => createLens(setScale, swipe));
  const isZoomed = scale > WHOLE.scale;

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={lens.gesture}>
        <View
          testID="photo frame"
          collapsable={false}
          onLayout={({ nativeEvent }) => lens.measure('frame', nativeEvent.layout)}
          style={layouts.fill}
        >
          <Animated.View testID="photo" style={[styles.photo, { transform: lens.transform }]}>
            <PhotoImage
              isFullSize
              uri={uri}
              placeholder={<MissingPhoto colour="surface" />}
              onSize={(size) => lens.measure('picture', size)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {isZoomed &&
          DIRECTIONS.map((direction) => (
            <IconButton
              key={direction.name}
              icon={`arrow-${direction.name}`}
              colour="surface"
              label={t(`photos.look.${direction.name}`)}
              onPress={() => lens.look(direction)}
            />
          ))}
        <IconButton
          icon="magnify-minus-outline"
          colour="surface"
          label={t('photos.zoomOut')}
          disabled={!isZoomed}
          onPress={() => lens.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          colour="surface"
          label={t('photos.zoomIn')}
          disabled={scale === CLOSEST_SCALE}
          onPress={() => lens.zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.viewer,
  },
});
