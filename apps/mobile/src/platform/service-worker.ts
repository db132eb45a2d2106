/** Lets the browser app open with no signal. An installed app carries its own code. */
export const startServiceWorker: () => void = () => undefined;
