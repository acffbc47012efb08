export function keepAppForOffline(): void {
  if (isSecureContext) navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
}
