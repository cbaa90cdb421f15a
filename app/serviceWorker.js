// The web build's service worker. It keeps the app's own files and never a translation or a photo.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

const WEAK_SIGNAL_SECONDS = 2;
const BACKEND_PAGES = [/^\/(health|metrics|openapi\.json)/];

const refuseServerErrors = {
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error(`The server answered ${response.status}.`);
    return response;
  },
};

// The server is asked first, so that a new release shows at the very next opening.
const newestPage = new NetworkOnly({
  networkTimeoutSeconds: WEAK_SIGNAL_SECONDS,
  plugins: [refuseServerErrors, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(newestPage, { denylist: BACKEND_PAGES }));
precacheAndRoute(self.__WB_MANIFEST);

self.addEventListener('install', (event) => {
  // Where the browser allows it, a translation does not wait for this worker to wake.
  event.addRoutes?.({ condition: { requestMethod: 'POST' }, source: 'network' });
  self.skipWaiting();
});
clientsClaim();
