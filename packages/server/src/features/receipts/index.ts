export function addReceipts(): void {}
