export function addPrivacy(): void {}
