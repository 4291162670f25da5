/// <reference lib="webworker" />
// Keeps the app's own files, so that it opens with no signal. Its data is the store's job.
export {};

declare const self: ServiceWorkerGlobalScope;
declare const BUILD_ID: string;
declare const BUILD_FILES: string[];

const CACHE_PREFIX = 'social-plans-';
const CACHE = CACHE_PREFIX + BUILD_ID;
// A tab left open over an upgrade still loads screens from its own build, which the server no longer has.
const EARLIER_BUILDS_KEPT = 3;
const PAGE_WAIT_MS = 3000;

async function storeBuild(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD_FILES);
  await self.skipWaiting();
}

async function takeOver(): Promise<void> {
  await self.clients.claim();
  const earlier = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(earlier.slice(0, -EARLIER_BUILDS_KEPT).map((name) => caches.delete(name)));
}

/** The server's page comes first, so that a reload brings an upgrade at once. */
async function openPage(request: Request): Promise<Response> {
  const fromServer = fetch(request);
  const tooSlow = new Promise<null>((resolve) => setTimeout(resolve, PAGE_WAIT_MS, null));
  const answer = await Promise.race([fromServer.catch(() => null), tooSlow]);
  if (answer && answer.status < 500) return answer;
  return (await caches.match('/app/index.html', { cacheName: CACHE, ignoreVary: true })) ?? fromServer;
}

async function openFile(request: Request): Promise<Response> {
  return (
    (await caches.match(request, { cacheName: CACHE, ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true })) ??
    fetch(request)
  );
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || !/^\/app(\/|$)/.test(pathname)) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});
