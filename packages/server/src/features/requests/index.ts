export function addRequests(): void {}
