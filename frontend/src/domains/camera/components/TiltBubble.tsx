import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { radius } from '@/theme';
import { isLevel, LEVEL_WITHIN_DEG, offLevelDeg, tiltAdvice, type Tilt } from '../guidance/tilt';
import type { TiltStore } from '../guidance/useTilt';
import { CAMERA_COLORS } from '../look';
import { Hint } from './Hint';

const BUBBLE = 20;
const TARGET = 44;
const DIAL = 120;
/** The bubble touches the target's rim just where the phone stops being level. */
const PX_PER_DEG = (TARGET - BUBBLE) / 2 / LEVEL_WITHIN_DEG;
const REACH = (DIAL - BUBBLE) / 2;

/** As in a spirit level, the bubble goes to the high side. */
function bubbleOffset({ pitchDeg, rollDeg }: Tilt) {
  const scale = Math.min(PX_PER_DEG, REACH / Math.hypot(pitchDeg, rollDeg));
  return [{ translateX: -rollDeg * scale }, { translateY: -pitchDeg * scale }];
}

export function TiltBubble({ store }: { store: TiltStore }) {
  const tilt = useStore(store);
  if (!tilt) return null;
  const color = isLevel(tilt) ? CAMERA_COLORS.good : CAMERA_COLORS.warn;
  const rim = isLevel(tilt) ? color : CAMERA_COLORS.ink;
  return (
    <View aria-hidden style={[styles.dial, isLevel(tilt) && styles.level]}>
      <View style={[styles.horizon, { transform: [{ rotate: `${-tilt.rollDeg}deg` }] }]}>
        <View style={[styles.arm, { backgroundColor: rim }]} />
        <View style={[styles.arm, { backgroundColor: rim }]} />
      </View>
      <View style={[styles.target, { borderColor: rim }]} />
      <View style={[styles.bubble, { backgroundColor: color, transform: bubbleOffset(tilt) }]} />
    </View>
  );
}

/** Rounded so that a phone that is not level never reads as 3°. */
const tiltInWords = (tilt: Tilt): string =>
  `Tilted ${Math.max(LEVEL_WITHIN_DEG + 1, Math.round(offLevelDeg(tilt)))}°`;

export function TiltHint({ store }: { store: TiltStore }) {
  const tilt = useStore(store);
  if (!tilt) return <Hint icon="scan-outline" title="Fit the whole bay in the frame" />;
  // Gravity cannot tell whether the phone is turned to the left or right of the shelf.
  if (isLevel(tilt))
    return (
      <Hint
        urgent
        icon="checkmark-circle"
        color={CAMERA_COLORS.good}
        title="Level"
        advice="Face the shelf squarely"
      />
    );
  return (
    <Hint
      icon="phone-portrait-outline"
      color={CAMERA_COLORS.warn}
      title={tiltInWords(tilt)}
      advice={tiltAdvice(tilt)}
    />
  );
}

const circle = (side: number) =>
  ({ position: 'absolute', width: side, height: side, borderRadius: radius.round }) as const;

const styles = StyleSheet.create({
  dial: {
    ...circle(DIAL),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: CAMERA_COLORS.dimmed,
    backgroundColor: CAMERA_COLORS.shade,
  },
  level: { borderWidth: 3, borderColor: CAMERA_COLORS.good },
  horizon: { position: 'absolute', flexDirection: 'row', gap: TARGET + 12 },
  arm: { width: 24, height: 2, borderRadius: 1 },
  target: { ...circle(TARGET), borderWidth: 2 },
  bubble: { ...circle(BUBBLE) },
});
