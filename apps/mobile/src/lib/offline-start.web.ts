/** Registers the service worker that `build-service-worker.js` generates. */
export function enableOfflineStart(): void {
    // Without HTTPS, or where the browser refuses service workers, opening the page needs a connection.
    navigator.serviceWorker
        ?.register('/service-worker.js')
        .catch(() => undefined);
}
