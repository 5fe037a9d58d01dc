export default function PendingInvitations(): null {
  return null;
}
