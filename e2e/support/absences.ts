import type { Phone } from './phone';

export async function openAbsences(phone: Phone) {
  await phone.tapTab('More');
  await phone.tap(/^Absences/);
}
