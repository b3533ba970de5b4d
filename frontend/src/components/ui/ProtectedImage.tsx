import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useProtectedImage } from '@/services/pictures';
import { makeStyles } from '@/theme';
import { Glyph } from './Glyph';

interface Props {
  /** A path on the server. */
  path: string | null;
  /** Left out when the text beside the picture says the same. */
  label?: string;
  fit?: ImageContentFit;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
}

export function ProtectedImage({ path, label, fit = 'contain', style }: Props) {
  const styles = useStyles();
  const { uri, error } = useProtectedImage(path);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          cachePolicy="memory"
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(!path || error) && <Glyph name="image-outline" />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
