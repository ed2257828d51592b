/** On a phone the whole app is installed already. */
export function keepOfflineCopy(): void {}
