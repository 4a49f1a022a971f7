export function TimerReminder() {
  return null;
}
