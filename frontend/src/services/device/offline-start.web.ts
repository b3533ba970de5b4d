/** Has the service worker keep this page and the files that it loads. It needs HTTPS or localhost. */
export async function prepareOfflineStart(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage({
    scripts: Array.from(document.scripts, ({ src }) => new URL(src, location.href).pathname),
    files: performance.getEntriesByType('resource').map(({ name }) => name),
  });
}
