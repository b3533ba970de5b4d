import type { Rect } from '@shelf-audit/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useProtectedImage } from '@/services/pictures';
import { radius } from '@/theme';
import type { ScoredAudit } from '../spotlight';
import { ON_PHOTO } from './MarkShapes';
import { fitPhoto } from './viewport';

interface Props {
  photo: ScoredAudit['photo'];
  rect: Rect;
  width: number;
  height?: number;
}

/** One box cut out of the photo. */
export function Crop({ photo, rect, width, height = width }: Props) {
  const { uri } = useProtectedImage(photo.previewUrl);
  const { fitted } = fitPhoto(
    { width: rect.w * photo.width, height: rect.h * photo.height },
    { width, height },
  );
  const whole = { width: fitted.width / rect.w, height: fitted.height / rect.h };
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <View style={[styles.window, fitted]}>
        {uri && (
          <Image
            source={{ uri }}
            accessibilityLabel=""
            contentFit="fill"
            cachePolicy="memory"
            style={[
              styles.photo,
              whole,
              { left: -rect.x * whole.width, top: -rect.y * whole.height },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: ON_PHOTO.page,
  },
  window: { overflow: 'hidden' },
  photo: { position: 'absolute' },
});
