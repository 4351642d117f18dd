export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * How long after its creation a share can be completed. It far exceeds the life of the upload URL,
 * because a transfer that has started runs on, and iOS can finish one while the app sleeps.
 */
export const COMPLETION_PERIOD_MS = 24 * HOUR_MS;
