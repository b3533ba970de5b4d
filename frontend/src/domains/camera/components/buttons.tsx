import type { Zoom } from '@shelf-audit/core';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Glyph, Tappable, type GlyphName } from '@/components/ui';
import { radius, size, space } from '@/theme';
import { CAMERA_COLORS } from '../look';
import { CameraText } from './CameraText';

interface RoundButtonProps {
  icon: GlyphName;
  label: string;
  lit?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({ icon, label, lit, disabled, onPress }: RoundButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, styles.filled, lit && styles.lit]}
    >
      <Glyph name={icon} size={22} color={lit ? CAMERA_COLORS.surround : CAMERA_COLORS.ink} />
    </Tappable>
  );
}

interface ZoomChipsProps {
  zooms: Zoom[];
  zoom: Zoom;
  disabled: boolean;
  onChange(zoom: Zoom): void;
}

export function ZoomChips({ zooms, zoom, disabled, onChange }: ZoomChipsProps) {
  if (zooms.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Zoom" style={[styles.chips, styles.filled]}>
      {zooms.map((each) => (
        <Tappable
          key={each}
          role="radio"
          aria-checked={each === zoom}
          disabled={disabled}
          onPress={() => onChange(each)}
          style={[styles.round, each === zoom && styles.lit]}
        >
          <CameraText
            color={each === zoom ? CAMERA_COLORS.surround : undefined}
          >{`${each}x`}</CameraText>
        </Tappable>
      ))}
    </View>
  );
}

const SHUTTER_LOOKS = {
  plain: { ring: CAMERA_COLORS.ink, disc: CAMERA_COLORS.ink },
  level: { ring: CAMERA_COLORS.good, disc: CAMERA_COLORS.ink },
  tilted: { ring: CAMERA_COLORS.dimmed, disc: CAMERA_COLORS.button },
  record: { ring: CAMERA_COLORS.ink, disc: CAMERA_COLORS.recording },
  stop: { ring: CAMERA_COLORS.ink, disc: CAMERA_COLORS.recording },
};

interface ShutterProps {
  label: string;
  look: keyof typeof SHUTTER_LOOKS;
  disabled: boolean;
  busy: boolean;
  onPress(): void;
}

export function Shutter({ label, look, disabled, busy, onPress }: ShutterProps) {
  const { ring, disc } = SHUTTER_LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={look === 'tilted' ? 'Asks first, as the phone is tilted' : undefined}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.ring, { borderColor: ring }]}
    >
      {busy ? (
        <ActivityIndicator color={CAMERA_COLORS.ink} />
      ) : (
        <View style={[look === 'stop' ? styles.square : styles.disc, { backgroundColor: disc }]} />
      )}
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  round: { minWidth: size.touch, height: size.touch, borderRadius: radius.round, ...centred },
  filled: { backgroundColor: CAMERA_COLORS.button },
  lit: { backgroundColor: CAMERA_COLORS.ink },
  chips: { flexDirection: 'row', gap: space.xs, borderRadius: radius.round },
  ring: { width: 80, height: 80, borderWidth: 4, borderRadius: radius.round, ...centred },
  disc: { width: 60, height: 60, borderRadius: radius.round },
  square: { width: 32, height: 32, borderRadius: radius.control },
});
