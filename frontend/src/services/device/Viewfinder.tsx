import { LIMITS } from '@shelf-audit/core';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findUltraWide, magnification } from './lenses';
import { JPEG_QUALITY, stillOf } from './still';
import type { ViewfinderProps } from './viewfinder.types';

/** iOS crops a photo to its preview's shape, so the preview has the sensor's. */
const ASPECT = { picture: 3 / 4, video: 9 / 16 };
const VIDEO_BITS_PER_SECOND = 12_000_000;

export function Viewfinder({ ref, mode, zoom, torch, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [ultraWide, setUltraWide] = useState<string>();

  useImperativeHandle(ref, () => ({
    async grab() {
      const picture = await camera.current!.takePictureAsync({
        pictureRef: true,
        quality: JPEG_QUALITY,
        shutterSound: false,
      });
      return stillOf(picture, zoom);
    },
    async record(maxSeconds) {
      const video = await camera.current!.recordAsync({
        maxDuration: maxSeconds,
        maxFileSize: LIMITS.fileBytes.video,
        // iOS applies the bit rate only when a codec is named.
        codec: 'avc1',
      });
      if (!video) throw new Error('The camera recorded nothing.');
      return video.uri;
    },
    stopRecording: () => camera.current?.stopRecording(),
  }));

  async function describeCamera() {
    // Only iOS lists its lenses. On Android, expo-camera cannot go below 1x.
    const lenses = (await camera.current?.getAvailableLensesAsync().catch(() => [])) ?? [];
    const lens = findUltraWide(lenses);
    setUltraWide(lens);
    onReady({ aspect: ASPECT[mode], ultraWide: lens !== undefined, torch: true });
  }

  const side = `${100 * magnification(zoom)}%` as const;
  return (
    <View style={styles.frame}>
      <CameraView
        ref={camera}
        style={{ width: side, height: side }}
        mode={mode}
        ratio={mode === 'picture' ? '4:3' : '16:9'}
        selectedLens={zoom === 0.5 ? ultraWide : undefined}
        enableTorch={torch}
        videoQuality="1080p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        mute
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={describeCamera}
        onMountError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
