// NetInfo listens to `navigator.connection` alone in Chromium, which does not report every return online.
export function subscribeToNetworkChange(listener: () => void): () => void {
    const controller = new AbortController();
    for (const event of ['online', 'offline'])
        window.addEventListener(event, () => listener(), {
            signal: controller.signal,
        });
    return () => controller.abort();
}
