// Browsers offer a buzz at most, which is too coarse to stand in for a haptic tap.
export function tapFeedback(): void {}

export function successFeedback(): void {}
