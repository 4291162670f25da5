// Nothing beyond the entry is fetched until some screen asks for its script.
import 'expo';

declare global {
  /** Metro's hook behind `import()`. Expo's version fetches each script once, and again after a failure. */
  var __loadBundleAsync: (path: string) => Promise<unknown>;
}

const load = globalThis.__loadBundleAsync;
// Metro puts whatever two screens share into one script. The build leaves only its address in the page.
const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-script"]')?.content;

/** The worker downloads the whole app. Browsers offer it only over HTTPS and on localhost. */
function keepAppOffline(): void {
  // The scope has no closing slash, so that it covers /app itself.
  navigator.serviceWorker?.register('/app/serviceWorker.js', { scope: '/app' }).catch(() => undefined);
}

globalThis.__loadBundleAsync = async (path) => {
  await Promise.all([load(path), shared && load(shared)]);
  // Registering again changes nothing, unless a lost signal cut the download short.
  keepAppOffline();
  window.addEventListener('online', keepAppOffline);
};
