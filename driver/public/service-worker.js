// Keeps a whole build of the app in the browser, so that it opens with no signal. The export script puts `self.build`
// above this line. A newer build takes over as soon as it is downloaded, and the next load of the page gets it. The two
// builds before it are kept, so that a page that is still running one does not lose its lazy files.
const PREFIX = 'driver-';
const CACHE = PREFIX + self.build.id;
const MATCH = { ignoreSearch: true, ignoreVary: true };

async function keepBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(self.build.files.map((file) => new Request(file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -2).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request) {
  const kept = await caches.match(request, { ...MATCH, cacheName: CACHE });
  return kept ?? (await caches.match(request, MATCH)) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(answer(event.request));
});
