export default function ReminderScheduler(): null {
  return null;
}
