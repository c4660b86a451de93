import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Drag, pinch and double-tap for `content` centred in `frame`, both `{width, height}`. It never leaves the frame. */
export function usePanAndZoom({ frame, content, canPan = true, onZoomed }) {
  const view = useSharedValue({ x: 0, y: 0, zoom: 1 });

  function move(dx, dy, factor) {
    'worklet';
    const before = view.get();
    const zoom = clamp(before.zoom * factor, 1, MOST_ZOOM);
    const growth = zoom / before.zoom;
    const slackX = Math.max(0, (content.width * zoom - frame.width) / 2);
    const slackY = Math.max(0, (content.height * zoom - frame.height) / 2);
    view.set({
      x: clamp(before.x * growth + dx, -slackX, slackX),
      y: clamp(before.y * growth + dy, -slackY, slackY),
      zoom,
    });
    if (onZoomed && (zoom === 1) !== (before.zoom === 1)) scheduleOnRN(onZoomed, zoom > 1);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .enabled(canPan)
      .onChange(({ changeX, changeY }) => move(changeX, changeY, 1)),
    Gesture.Pinch().onChange(({ scaleChange }) => move(0, 0, scaleChange)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() => move(0, 0, view.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM)),
  );

  const style = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  /** The top left corner of what the frame shows, as fractions of the content, and the zoom. */
  function readView() {
    const { x, y, zoom } = view.get();
    return {
      left: 0.5 - (frame.width / 2 + x) / (content.width * zoom),
      top: 0.5 - (frame.height / 2 + y) / (content.height * zoom),
      zoom,
    };
  }

  return { gesture, style, readView, zoomBy: (factor) => move(0, 0, factor) };
}
