export function addReports(): void {}
