export function addSearch(): void {}
