import { BackHandler } from 'react-native';

/** Takes Android's back button until the returned function is called. */
export function onBackKey(handle: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
  return () => subscription.remove();
}
