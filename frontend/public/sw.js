// Lets the web build start with no network. It keeps the page and its files, never the API's data.
const CACHE = 'shelf-audit-app';
const PAGE = self.registration.scope;
const SLOW_NETWORK_MS = 3000;

const isAppFile = (url) => url.startsWith(`${PAGE}_expo/`) || url.startsWith(`${PAGE}assets/`);

async function keep({ scripts, files }) {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  const html = await page.clone().text();
  // The server may hold a newer build than the one that sent this list.
  if (!scripts.every((script) => html.includes(script))) return;

  const cache = await caches.open(CACHE);
  const wanted = [...new Set(files.filter(isAppFile))];
  const kept = (await cache.keys()).map((request) => request.url);
  const newBuild = (await (await cache.match(PAGE, { ignoreVary: true }))?.text()) !== html;
  await cache.addAll(wanted.filter((url) => !kept.includes(url)));
  await cache.put(PAGE, page);
  if (!newBuild) return;
  const outdated = kept.filter((url) => url !== PAGE && !wanted.includes(url));
  await Promise.all(outdated.map((url) => cache.delete(url)));
}

async function openPage(request) {
  const kept = await caches.match(PAGE, { ignoreVary: true });
  if (!kept) return fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS, kept));
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : kept),
    () => kept,
  );
  return Promise.race([fresh, tooSlow]);
}

const openFile = async (request) =>
  (await caches.match(request.url, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(openPage(event.request));
  else if (isAppFile(event.request.url)) event.respondWith(openFile(event.request));
});
