export function TaskReminders() {
  return null;
}
