// A background tab keeps its socket, and a browser does not wake a closed one, so there is nothing to register.

export function defineBackgroundTask(_runTask: () => Promise<void>): void {}

export async function setBackgroundTaskEnabled(
    _isEnabled: boolean,
): Promise<void> {}
