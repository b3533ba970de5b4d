import ImageViewing from 'react-native-image-viewing';
import { useIsVeiled } from '@/components/ui';
import { useProtectedImage } from '@/services/pictures';
import type { FullPictureProps } from './picture';

export function FullPicture({ picture, onClose }: FullPictureProps) {
  const { uri } = useProtectedImage(picture.path);
  // The library brings its own modal, which would lie over the lock screen.
  const locked = useIsVeiled();
  if (!uri || locked) return null;
  return <ImageViewing visible images={[{ uri }]} imageIndex={0} onRequestClose={onClose} />;
}
