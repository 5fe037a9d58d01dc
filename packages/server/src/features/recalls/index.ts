export function addRecalls(): void {}
