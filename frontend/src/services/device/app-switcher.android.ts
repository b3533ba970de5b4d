import { preventScreenCaptureAsync } from 'expo-screen-capture';

/** Android takes its snapshot before the app hears that it has left. Only this flag blanks it. */
export const hideFromAppSwitcher = (): Promise<void> => preventScreenCaptureAsync();
