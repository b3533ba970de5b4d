import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

/** A copy of a picture of the user's choice, byte for byte. Null if they choose none. */
export async function pickPicture(): Promise<{ uri: string; longEdgePx: number | null } | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
  });
  const picture = assets?.[0];
  if (!picture) return null;
  return {
    uri: picture.uri,
    // A browser cannot measure a format that it does not show, such as HEIC.
    longEdgePx: Math.max(picture.width, picture.height) || null,
  };
}
