export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}

export function pasteText(): Promise<string> {
  return navigator.clipboard.readText();
}
