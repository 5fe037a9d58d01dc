export default function SharingRows(): null {
  return null;
}
