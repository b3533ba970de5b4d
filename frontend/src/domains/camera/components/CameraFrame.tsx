import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, goBack } from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { size, space } from '@/theme';
import { CAMERA_COLORS } from '../look';
import type { GpsSignal } from '../position/usePosition';
import { needsStatus, SaveStatus } from '../saving/SaveStatus';
import type { Subject } from '../saving/subject';
import type { CaptureSaver } from '../saving/useCaptureSaver';
import { RoundButton, ZoomChips } from './buttons';
import { CameraText } from './CameraText';
import { Preview, type PreviewProps } from './Preview';

const SIGNALS: Record<GpsSignal, { words: string; color: string }> = {
  searching: { words: 'Finding GPS', color: CAMERA_COLORS.quietInk },
  weak: { words: 'Weak GPS', color: CAMERA_COLORS.warn },
  good: { words: 'GPS ready', color: CAMERA_COLORS.good },
};

interface Props extends PreviewProps {
  subject: Subject;
  saver: CaptureSaver;
  shutter: ReactNode;
  /** A button at the shutter's left. */
  aside?: ReactNode;
  /** A card that takes the place of the controls. */
  question?: ReactNode;
}

/** What the photo and the video camera share: header, preview, zoom, light and GPS. */
export function CameraFrame({ subject, saver, shutter, aside, question, ...preview }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const { viewfinder } = preview;
  const { torch } = viewfinder;
  const signal = SIGNALS[saver.signal];
  const covered = Boolean(question) || saver.held !== undefined;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {viewfinder.inView && <StatusBar style="light" />}
      <View style={styles.header}>
        <RoundButton icon="close" label="Close camera" onPress={goBack} />
        <View style={styles.titles}>
          <CameraText variant="title" role="heading" numberOfLines={1}>
            {subject.title}
          </CameraText>
          <CameraText variant="caption" color={CAMERA_COLORS.quietInk} numberOfLines={1}>
            {online ? subject.subtitle : 'Offline · saves on this device'}
          </CameraText>
        </View>
        <View style={styles.slot}>
          {viewfinder.features?.torch && (
            <RoundButton
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={torch ? 'Switch the light off' : 'Switch the light on'}
              lit={torch}
              onPress={viewfinder.toggleTorch}
            />
          )}
        </View>
      </View>

      <Preview {...preview} />

      <View
        aria-hidden={covered}
        style={[
          styles.controls,
          covered && styles.inert,
          (!!question || needsStatus(saver)) && styles.unseen,
        ]}
      >
        <View style={styles.zooms}>
          <ZoomChips
            zooms={viewfinder.zooms}
            zoom={viewfinder.zoom}
            disabled={preview.capturing || !viewfinder.ready}
            onChange={viewfinder.setZoom}
          />
        </View>
        <View style={styles.row}>
          <View style={styles.side}>{aside}</View>
          {shutter}
          <View accessible style={styles.side}>
            <Glyph
              name={saver.signal === 'good' ? 'location' : 'location-outline'}
              color={signal.color}
            />
            <CameraText variant="caption" color={CAMERA_COLORS.quietInk} centered>
              {signal.words}
            </CameraText>
          </View>
        </View>
      </View>
      <View style={[styles.card, { bottom: insets.bottom + space.ms }]}>
        {question || <SaveStatus saver={saver} />}
      </View>
    </View>
  );
}

export function CameraBackdrop() {
  return <View style={styles.screen} />;
}

const column = { alignSelf: 'center', width: '100%', maxWidth: size.form } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.surround },
  header: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  titles: { flex: 1, alignItems: 'center' },
  slot: { width: size.touch },
  controls: { ...column, gap: space.ms, paddingTop: space.ms, paddingBottom: space.lg },
  inert: { pointerEvents: 'none' },
  unseen: { opacity: 0 },
  zooms: { height: size.touch, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
  card: { ...column, position: 'absolute', paddingHorizontal: space.ms },
});
