import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton, Glyph } from '@/components/ui';
import { Viewfinder } from '@/services/device/Viewfinder';
import { radius, space } from '@/theme';
import { CAMERA_COLORS } from '../look';
import type { ViewfinderState } from '../shooting/useViewfinder';
import { CameraText } from './CameraText';

export interface PreviewProps {
  viewfinder: ViewfinderState;
  /** A photo or video is being taken, so the camera stays open even out of view. */
  capturing: boolean;
  /** A photo that has been taken, shown in place of the live picture. */
  frozenUri?: string;
  /** How the phone is held. The guides turn against it, as the screen itself stays in portrait. */
  quarterTurns?: number;
  guides: { top?: ReactNode; centre?: ReactNode; bottom?: ReactNode };
}

function LivePicture({ viewfinder }: Pick<PreviewProps, 'viewfinder'>) {
  const { mode, mount, zoom, torch, setFeatures, fail } = viewfinder;
  useEffect(() => () => setFeatures(undefined), [setFeatures]);
  return (
    <Viewfinder
      ref={(handle) => mount.attach(handle)}
      mode={mode}
      zoom={zoom}
      torch={torch}
      onReady={setFeatures}
      onError={fail}
    />
  );
}

/** The whole of the camera's picture, never cropped, with the guides over it. */
export function Preview({
  viewfinder,
  capturing,
  frozenUri,
  quarterTurns = 0,
  guides,
}: PreviewProps) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const { features } = viewfinder;
  const aspect = features?.aspect ?? 3 / 4;
  const width = Math.min(stage.width, stage.height * aspect);
  const picture = { width, height: width / aspect };
  // A wide picture on an upright screen is too low to hold the guides, which then lie around it.
  const room = { width: stage.width, height: aspect < 1 ? picture.height : stage.height };
  const turned = quarterTurns % 2 ? { width: room.height, height: room.width } : room;

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height })
      }
    >
      {viewfinder.broken ? (
        <View role="alert" style={styles.trouble}>
          <Glyph name="videocam-off-outline" size={48} color={CAMERA_COLORS.quietInk} />
          <CameraText variant="title">{"The camera didn't start"}</CameraText>
          <CameraText variant="small" color={CAMERA_COLORS.quietInk} centered>
            Close any other app that is using it, then try again.
          </CameraText>
          <ActionButton label="Try again" onPress={viewfinder.reopen} />
        </View>
      ) : (
        <View style={[styles.picture, picture]}>
          {(viewfinder.inView || capturing) && <LivePicture viewfinder={viewfinder} />}
          {frozenUri && (
            <Image
              source={{ uri: frozenUri }}
              contentFit="contain"
              cachePolicy="none"
              accessibilityLabel="The photo just taken"
              style={[StyleSheet.absoluteFill, styles.frozen]}
            />
          )}
          {!frozenUri &&
            CORNERS.map((corner, index) => <View key={index} style={[styles.corner, corner]} />)}
        </View>
      )}
      {!features && !viewfinder.broken && (
        <ActivityIndicator
          aria-label="Starting the camera"
          color={CAMERA_COLORS.ink}
          style={styles.over}
        />
      )}
      {features && !frozenUri && (
        <View
          style={[
            styles.over,
            styles.guides,
            turned,
            { transform: [{ rotate: `${-90 * quarterTurns}deg` }] },
          ]}
        >
          {guides.centre}
          <View style={[styles.hints, styles.top]}>{guides.top}</View>
          <View style={[styles.hints, styles.bottom]}>{guides.bottom}</View>
        </View>
      )}
    </View>
  );
}

const INSET = space.sm;
const LINE = 3;
const CORNERS = [
  {
    top: INSET,
    left: INSET,
    borderTopWidth: LINE,
    borderLeftWidth: LINE,
    borderTopLeftRadius: radius.control,
  },
  {
    top: INSET,
    right: INSET,
    borderTopWidth: LINE,
    borderRightWidth: LINE,
    borderTopRightRadius: radius.control,
  },
  {
    bottom: INSET,
    left: INSET,
    borderBottomWidth: LINE,
    borderLeftWidth: LINE,
    borderBottomLeftRadius: radius.control,
  },
  {
    bottom: INSET,
    right: INSET,
    borderBottomWidth: LINE,
    borderRightWidth: LINE,
    borderBottomRightRadius: radius.control,
  },
];

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', ...centred },
  picture: { overflow: 'hidden' },
  frozen: { backgroundColor: CAMERA_COLORS.surround },
  corner: { position: 'absolute', width: 28, height: 28, borderColor: CAMERA_COLORS.ink },
  trouble: { gap: space.ms, padding: space.lg, ...centred },
  over: { position: 'absolute' },
  guides: { pointerEvents: 'none', ...centred },
  hints: { position: 'absolute', left: space.lg, right: space.lg, gap: 6, alignItems: 'center' },
  top: { top: space.md + space.xs },
  bottom: { bottom: space.md + space.xs },
});
