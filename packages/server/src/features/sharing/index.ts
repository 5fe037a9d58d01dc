export function addSharing(): void {}
