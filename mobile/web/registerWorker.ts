// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  window.addEventListener('load', () => {
    // The scope has no closing slash, so that it covers /app itself.
    navigator.serviceWorker.register('/app/serviceWorker.js', { scope: '/app' }).catch(console.warn);
  });
}
