export function addFleet(): void {}
