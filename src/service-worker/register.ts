/** A phone has the whole app installed, so there is nothing to register. */
export function registerServiceWorker() {}
