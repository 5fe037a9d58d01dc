export function addBlueprint(): void {}
