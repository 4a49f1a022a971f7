import type { ClientInput, UserInput } from '@/api/schema';

export const MAIN_ORGANISATION = { code: 'lindenhof', name: 'Lindenhof Jugendhilfe' };
/** Has the same logins and nothing else. */
export const EMPTY_ORGANISATION = { code: 'neustart', name: 'Neustart Familienhilfe' };

export const staff = {
  jana: { username: 'j.weber', displayName: 'Jana Weber', role: 'caseworker', active: true },
  aylin: { username: 'a.demir', displayName: 'Aylin Demir', role: 'caseworker', active: true },
  tobias: {
    username: 't.lang',
    displayName: 'Tobias Lang',
    role: 'caseworker',
    active: true,
    weeklyMinutes: 30 * 60,
    workingWeekdays: [1, 2, 3, 4],
    annualLeaveDays: 24,
  },
  marek: { username: 'm.hoffmann', displayName: 'Marek Hoffmann', role: 'coordinator', active: true },
  sara: { username: 's.ziegler', displayName: 'Sara Ziegler', role: 'manager', active: true },
} satisfies Record<string, UserInput>;

export const deactivatedUser: UserInput = {
  username: 'p.krause',
  displayName: 'Paul Krause',
  role: 'caseworker',
  active: false,
};

export type StaffKey = keyof typeof staff;

/** `slots` are the weekly visits, as ISO weekday, start and minutes. */
type SeedClientDefinition = Omit<ClientInput, 'assignedUserIds' | 'status' | 'birthDate'> & {
  worker: StaffKey;
  age: number;
  slots: [weekday: number, start: string, minutes: number][];
  isClosed?: boolean;
};

const kassel = { postcode: '34127', town: 'Kassel', custody: 'Beide Eltern', language: 'Deutsch' };
const vellmar = { ...kassel, postcode: '34246', town: 'Vellmar' };

const clientDefinitions = {
  mia: {
    ...kassel,
    fileNumber: '25-0291',
    firstName: 'Mia',
    lastName: 'Özdemir',
    age: 7,
    street: 'Gartenstraße 12',
    custody: 'Mutter',
    language: 'Deutsch, Türkisch',
    safetyNote: 'Die Mutter hat das alleinige Sorgerecht. Keine Auskunft an den Vater.',
    worker: 'jana',
    slots: [
      [1, '10:00', 90],
      [2, '15:00', 90],
      [4, '10:00', 90],
    ],
  },
  leon: {
    ...kassel,
    fileNumber: '26-0412',
    firstName: 'Leon',
    lastName: 'Brandt',
    age: 14,
    street: 'Holländische Straße 88',
    worker: 'jana',
    slots: [
      [1, '14:00', 120],
      [4, '08:00', 90],
    ],
  },
  emilia: {
    ...vellmar,
    fileNumber: '26-0388',
    firstName: 'Emilia',
    lastName: 'Kowalski',
    age: 9,
    street: 'Am Rathausplatz 3',
    language: 'Deutsch, Polnisch',
    worker: 'jana',
    slots: [
      [2, '09:00', 150],
      [5, '13:30', 120],
    ],
  },
  amir: {
    ...kassel,
    fileNumber: '26-0455',
    firstName: 'Amir',
    lastName: 'Nasser',
    age: 16,
    street: 'Weserstraße 41',
    custody: 'Amtsvormund',
    language: 'Arabisch, Deutsch',
    worker: 'jana',
    slots: [
      [3, '11:00', 120],
      [5, '09:00', 90],
    ],
  },
  noah: {
    ...kassel,
    fileNumber: '25-0304',
    firstName: 'Noah',
    lastName: 'Schäfer',
    age: 11,
    street: 'Mombachstraße 7',
    worker: 'jana',
    slots: [
      [3, '14:00', 150],
      [1, '16:30', 90],
    ],
  },
  finn: {
    ...vellmar,
    fileNumber: '26-0470',
    firstName: 'Finn',
    lastName: 'Richter',
    age: 12,
    street: 'Lange Wender 19',
    worker: 'jana',
    slots: [[4, '14:30', 120]],
  },
  lina: {
    ...kassel,
    fileNumber: '26-0501',
    firstName: 'Lina',
    lastName: 'Vogt',
    age: 5,
    street: 'Fiedlerstraße 102',
    worker: 'jana',
    slots: [[3, '08:30', 90]],
  },
  ben: {
    ...kassel,
    fileNumber: '24-0177',
    firstName: 'Ben',
    lastName: 'Strauß',
    age: 17,
    street: 'Eisenschmiede 5',
    worker: 'jana',
    slots: [],
    isClosed: true,
  },
  elif: {
    ...kassel,
    fileNumber: '26-0420',
    firstName: 'Elif',
    lastName: 'Yılmaz',
    age: 13,
    street: 'Kölnische Straße 60',
    postcode: '34117',
    worker: 'aylin',
    slots: [
      [1, '09:00', 120],
      [5, '14:00', 120],
    ],
  },
  jonas: {
    ...vellmar,
    fileNumber: '25-0333',
    firstName: 'Jonas',
    lastName: 'Müller',
    age: 10,
    street: 'Brüder-Grimm-Straße 8',
    worker: 'aylin',
    slots: [[3, '15:30', 90]],
  },
  sofia: {
    ...kassel,
    fileNumber: '26-0447',
    firstName: 'Sofia',
    lastName: 'Petrenko',
    age: 8,
    street: 'Ihringshäuser Straße 23',
    language: 'Ukrainisch',
    worker: 'tobias',
    slots: [
      [2, '10:00', 120],
      [4, '15:00', 90],
    ],
  },
  luca: {
    ...kassel,
    fileNumber: '26-0399',
    firstName: 'Luca',
    lastName: 'Fischer',
    age: 15,
    street: 'Wolfhager Straße 150',
    worker: 'marek',
    slots: [[2, '14:00', 120]],
  },
} satisfies Record<string, SeedClientDefinition>;

export type ClientKey = keyof typeof clientDefinitions;

export function listClientDefinitions() {
  return Object.entries(clientDefinitions) as [ClientKey, SeedClientDefinition][];
}
