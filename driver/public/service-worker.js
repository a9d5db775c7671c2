// Keeps one whole build of the app in the browser, so that it opens with no signal. The export script puts
// `self.build` above this line. A newer build installs in the background and takes over once the app is closed, so a
// running page never loses the lazy files that it was built with.
const PREFIX = 'driver-';
const CACHE = PREFIX + self.build.id;

async function keepBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(self.build.files.map((file) => new Request(file, { cache: 'no-cache' })));
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(request, { ignoreSearch: true, ignoreVary: true });
  return kept ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(answer(event.request));
});
