import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Spotlight } from '../spotlight';
import type { Mark } from './marks';
import { Overlay } from './Overlay';
import type { useGaze } from './useGaze';
import type { Stage } from './viewport';

export interface Scene {
  stage: Stage;
  uri: string;
  /** Null shows the bare photo. */
  marks: Mark[] | null;
  spotlight: Spotlight | null;
  onUnshowable?: () => void;
}

interface Props extends Scene {
  view: ReturnType<typeof useGaze>;
  overlayId: string;
}

/** The photo and its boxes under one transform, so that they cannot drift apart. */
export function MarkedPhoto({
  stage,
  uri,
  marks,
  spotlight,
  onUnshowable,
  view,
  overlayId,
}: Props) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <Animated.View style={[stage.fitted, view.photoStyle]}>
        <Image
          source={{ uri }}
          accessibilityLabel="Shelf photo"
          contentFit="fill"
          cachePolicy="memory"
          allowDownscaling={false}
          onError={onUnshowable}
          style={StyleSheet.absoluteFill}
        />
        {marks && (
          <Overlay
            stage={stage}
            coarse={view.coarse}
            marks={marks}
            spotlight={spotlight}
            testID={overlayId}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
