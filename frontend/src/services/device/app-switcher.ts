import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

/** iOS may take its snapshot before the app has drawn its own cover, so the system blurs it too. */
export const hideFromAppSwitcher = (): Promise<void> => enableAppSwitcherProtectionAsync(1);
