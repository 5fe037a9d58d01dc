export default function FirstProperty(): null {
  return null;
}
