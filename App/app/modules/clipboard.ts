import Clipboard from '@react-native-clipboard/clipboard';

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}

export function pasteText(): Promise<string> {
  return Clipboard.getString();
}
