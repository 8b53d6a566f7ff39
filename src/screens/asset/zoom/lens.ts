import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { Size } from '../../../services/photos/photoStore';
import { keptInFrame, WHOLE, zoomedAbout, type Framing, type Point } from './framing';

const DOUBLE_TAP_SCALE = 3;
const TAP_SLOP = 24;
const GLIDE_MS = 160;
/** A swipe turns the page once it would coast past this share of the frame within this time. */
const SWIPE = { share: 0.25, coastSeconds: 0.15 };
/** The share of the frame by which a button moves the view. */
const LOOK_SHARE = 1 / 3;

/** Holds a picture's framing, which gestures and buttons change without the screen being drawn anew. */
export function createLens(onScale: (scale: number) => void, onSwipe: (step: number) => void) {
  const offset = new Animated.ValueXY();
  const scale = new Animated.Value(WHOLE.scale);
  const sizes = { frame: { width: 1, height: 1 }, picture: { width: 1, height: 1 } };
  let framing = WHOLE;
  let isSwiping = false;

  const isZoomed = () => framing.scale > WHOLE.scale;
  const zoomedAt = (x: number, y: number, factor: number) =>
    zoomedAbout({ x: x - sizes.frame.width / 2, y: y - sizes.frame.height / 2 }, factor, framing);

  function follow(wanted: Framing) {
    framing = keptInFrame(wanted, sizes.picture, sizes.frame);
    offset.setValue(framing);
    scale.setValue(framing.scale);
  }

  function glideTo(wanted: Framing) {
    framing = keptInFrame(wanted, sizes.picture, sizes.frame);
    const pace = { duration: GLIDE_MS, useNativeDriver: false };
    Animated.timing(offset, { ...pace, toValue: { x: framing.x, y: framing.y } }).start();
    Animated.timing(scale, { ...pace, toValue: framing.scale }).start();
    onScale(framing.scale);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => {
      isSwiping = false;
      follow(zoomedAt(focalX, focalY, scaleChange));
    })
    .onEnd(() => onScale(framing.scale));

  const drag = Gesture.Pan()
    .withTestId('drag')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping = !isZoomed() && numberOfPointers === 1;
    })
    .onChange(({ translationX, changeX, changeY }) => {
      if (isSwiping) offset.x.setValue(translationX);
      else follow({ ...framing, x: framing.x + changeX, y: framing.y + changeY });
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (!isSwiping) return;
      glideTo(WHOLE);
      const reach = translationX + velocityX * SWIPE.coastSeconds;
      if (isCompleted && Math.abs(reach) > sizes.frame.width * SWIPE.share) onSwipe(-Math.sign(reach));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => glideTo(isZoomed() ? WHOLE : zoomedAt(x, y, DOUBLE_TAP_SCALE)));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    transform: [...offset.getTranslateTransform(), { scale }],
    measure(part: keyof typeof sizes, size: Size) {
      if (size.width === sizes[part].width && size.height === sizes[part].height) return;
      sizes[part] = size;
      follow(framing);
    },
    zoomBy: (factor: number) => glideTo(zoomedAbout(WHOLE, factor, framing)),
    look: ({ x, y }: Point) =>
      glideTo({
        ...framing,
        x: framing.x - x * sizes.frame.width * LOOK_SHARE,
        y: framing.y - y * sizes.frame.height * LOOK_SHARE,
      }),
  };
}
