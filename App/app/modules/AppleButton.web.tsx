export default function AppleButton(): null {
  return null;
}
