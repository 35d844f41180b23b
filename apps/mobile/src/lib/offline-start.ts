/** A phone app's code is installed with it, so nothing needs caching. */
export function enableOfflineStart(): void {}
