export function addBilling(): void {}
