import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton, AppText } from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { useProtectedImage } from '@/services/pictures';
import { space } from '@/theme';
import { ON_PHOTO } from './MarkShapes';
import { fitPhoto, type Size, type Stage } from './viewport';

interface Props {
  path: string;
  photo: Size;
  style: StyleProp<ViewStyle>;
  children: (stage: Stage, uri: string) => ReactNode;
}

/** A dark frame that loads a picture and measures the room there is for it. */
export function PhotoFrame({ path, photo, style, children }: Props) {
  const { uri, error, retry } = useProtectedImage(path);
  const online = useOnline();
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one measures nothing on the web.
        if (layout.width > 0 && layout.height > 0)
          setFrame({ width: layout.width, height: layout.height });
      }}
      testID="photo-frame"
    >
      {uri && frame && children(fitPhoto(photo, frame), uri)}
      {!uri && !error && <ActivityIndicator aria-label="Loading the photo" color={ON_PHOTO.text} />}
      {!uri && error && (
        <View style={styles.problem}>
          <AppText variant="small" centered style={styles.words}>
            {online ? "The photo didn't load." : "The photo will load when you're back online."}
          </AppText>
          {online && <ActionButton label="Load the photo" onPress={retry} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: ON_PHOTO.page,
  },
  problem: { alignItems: 'center', gap: space.sm, padding: space.md },
  words: { color: ON_PHOTO.text },
});
