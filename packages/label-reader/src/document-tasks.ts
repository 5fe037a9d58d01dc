/** Work that a user waits for. */
export const documentTasks = {};

/** Background work, which gives way to scans. */
export const indexingTasks = {};
