/** A phone's app is installed already. The web twin keeps the page for offline use. */
export function keepAppOffline(): void {}
