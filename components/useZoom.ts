import { useMemo } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const maxScale = 8;

function within(value: number, least: number, most: number) {
  return Math.min(Math.max(value, least), most);
}

function createZoom(width: number, height: number) {
  const view = { scale: 1, x: 0, y: 0 };
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();

  function moveTo(x: number, y: number) {
    const spare = (view.scale - 1) / 2;
    view.x = within(x, -spare * width, spare * width);
    view.y = within(y, -spare * height, spare * height);
    offset.setValue(view);
  }

  function zoomBy(factor: number) {
    const before = view.scale;
    view.scale = within(before * factor, 1, maxScale);
    scale.setValue(view.scale);
    moveTo((view.x * view.scale) / before, (view.y * view.scale) / before);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        moveTo(view.x + changeX, view.y + changeY),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() => zoomBy(view.scale > 1 ? 1 / view.scale : 3)),
  );
  const style = { transform: [...offset.getTranslateTransform(), { scale }] };
  return { gesture, style, zoomBy };
}

/** Pinch, drag and double tap for content of the given size, which never leaves its frame. */
export function useZoom(width: number, height: number) {
  return useMemo(() => createZoom(width, height), [width, height]);
}
