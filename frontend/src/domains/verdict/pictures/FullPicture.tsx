import { View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsVeiled } from '@/components/ui';
import { useProtectedImage } from '@/services/pictures';
import { space } from '@/theme';
import { PhotoButton } from '../viewer/PhotoButton';
import type { FullPictureProps } from './picture';

export function FullPicture({ picture, onClose }: FullPictureProps) {
  const { uri } = useProtectedImage(picture.path);
  const insets = useSafeAreaInsets();
  // The library brings its own modal, which would lie over the lock screen.
  const locked = useIsVeiled();
  if (!uri || locked) return null;

  // Its own close button has no label, and sits under Android's status bar.
  const header = () => (
    <View style={{ alignItems: 'flex-end', padding: space.sm, marginTop: insets.top }}>
      <PhotoButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      HeaderComponent={header}
      onRequestClose={onClose}
    />
  );
}
