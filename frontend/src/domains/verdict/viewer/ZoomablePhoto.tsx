import type { Rect } from '@shelf-audit/core';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { size, space } from '@/theme';
import { MarkedPhoto, type Scene } from './MarkedPhoto';
import { ON_PHOTO } from './MarkShapes';
import { PhotoButton } from './PhotoButton';
import { useGaze } from './useGaze';
import { useWheel } from './useWheel';
import {
  panBy,
  shownSize,
  spanBetween,
  toPhoto,
  WHOLE_PHOTO,
  zoomAbout,
  type Point,
  type Size,
} from './viewport';

const DOUBLE_TAP_ZOOM = 3;
const BUTTON_ZOOM = 2;
/** In points. A drag that is smaller either way is a slip, not a box. */
const SMALLEST_DRAWING = 8;

interface Props extends Scene {
  /** The part to bring into view. Null shows the whole photo. */
  target: Rect | null;
  onTap?: (point: Point, shown: Size) => void;
  /** While this is given, one finger draws a box and two move the photo. */
  onDraw?: (rect: Rect) => void;
}

export function ZoomablePhoto({ target, onTap, onDraw, ...scene }: Props) {
  const { stage } = scene;
  const view = useGaze(stage, target);
  const { wanted, gaze, glideTo } = view;
  const drag = useSharedValue<{ from: Point; to: Point } | null>(null);
  const frame = useRef<View>(null);

  useWheel(frame, (factor, pivot) => wanted.set(zoomAbout(stage, wanted.get(), factor, pivot)));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    wanted.set(zoomAbout(stage, wanted.get(), scaleChange, { x: focalX, y: focalY })),
  );
  const pan = Gesture.Pan()
    .minPointers(onDraw ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      wanted.set(panBy(stage, wanted.get(), { x: changeX, y: changeY })),
    );

  const touchDown = useSharedValue<Point>({ x: 0, y: 0 });
  const draw = Gesture.Pan()
    .enabled(!!onDraw)
    .maxPointers(1)
    .minDistance(SMALLEST_DRAWING)
    .onBegin(({ x, y }) => touchDown.set({ x, y }))
    .onUpdate(({ x, y }) => drag.set({ from: touchDown.get(), to: { x, y } }))
    .onEnd(({ x, y }, finished) => {
      const now = gaze.get();
      const rect = spanBetween(toPhoto(stage, now, touchDown.get()), toPhoto(stage, now, { x, y }));
      const shown = shownSize(stage, now);
      const least = Math.min(rect.w * shown.width, rect.h * shown.height);
      if (finished && onDraw && least >= SMALLEST_DRAWING) scheduleOnRN(onDraw, rect);
    })
    .onFinalize(() => drag.set(null));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(size.touch)
    .onEnd(({ x, y }) => {
      const now = gaze.get();
      const close = now.zoom >= DOUBLE_TAP_ZOOM - 0.01;
      glideTo(close ? WHOLE_PHOTO : zoomAbout(stage, now, DOUBLE_TAP_ZOOM / now.zoom, { x, y }));
    });
  const tap = Gesture.Tap()
    .maxDistance(SMALLEST_DRAWING)
    .onEnd(({ x, y }) => {
      const now = gaze.get();
      if (onTap) scheduleOnRN(onTap, toPhoto(stage, now, { x, y }), shownSize(stage, now));
    });

  const dragStyle = useAnimatedStyle(() => {
    const { from, to } = drag.get() ?? { from: touchDown.get(), to: touchDown.get() };
    return {
      opacity: drag.get() ? 1 : 0,
      left: Math.min(from.x, to.x),
      top: Math.min(from.y, to.y),
      width: Math.abs(to.x - from.x),
      height: Math.abs(to.y - from.y),
    };
  });

  const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
  const zoomBy = (factor: number) => glideTo(zoomAbout(stage, gaze.get(), factor, centre));

  return (
    // A modal is outside the app's gesture root on Android.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View ref={frame} style={StyleSheet.absoluteFill}>
        <GestureDetector
          gesture={Gesture.Race(
            Gesture.Simultaneous(pinch, pan),
            draw,
            Gesture.Exclusive(doubleTap, tap),
          )}
        >
          <View collapsable={false} testID="zoomable-photo" style={StyleSheet.absoluteFill}>
            <MarkedPhoto {...scene} view={view} overlayId="viewer-boxes" />
            <Animated.View style={[styles.drag, dragStyle]} />
          </View>
        </GestureDetector>
      </View>
      <View style={styles.buttons}>
        <PhotoButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / BUTTON_ZOOM)} />
        <PhotoButton icon="add" label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM)} />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  drag: { position: 'absolute', borderWidth: 2, borderColor: ON_PHOTO.text, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    gap: space.sm,
  },
});
