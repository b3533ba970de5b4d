export async function hideFromAppSwitcher(): Promise<void> {}
