export function addLifecycle(): void {}
