export function addAssistant(): void {}
