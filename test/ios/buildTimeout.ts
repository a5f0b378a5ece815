/** With an empty Metro cache, bundling takes minutes on two slow cores. */
export const BUILD_TIMEOUT_MS = 900_000;
