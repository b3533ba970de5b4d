/** An installed app holds all of its own files already. */
export async function prepareOfflineStart(): Promise<void> {}
