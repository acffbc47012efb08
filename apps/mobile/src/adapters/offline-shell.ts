/** An installed app already holds its own code. */
export const keepAppForOffline = (): void => undefined;
