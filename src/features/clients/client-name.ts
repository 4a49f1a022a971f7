import type { Client } from '@/api/schema';
import type { Day } from '@/lib/dates';

export function getClientName(client: Pick<Client, 'firstName' | 'lastName'>): string {
  return `${client.firstName} ${client.lastName}`;
}

export function getAge(birthDate: Day, today: Day): number {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hasHadBirthday ? 0 : 1);
}
