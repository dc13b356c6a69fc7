/** Installs the service worker, with which the page loads without a network. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Where a browser refuses it, as in some private windows, the app still works until a reload.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
