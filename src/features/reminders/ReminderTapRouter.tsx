export function ReminderTapRouter(): null {
  return null;
}
