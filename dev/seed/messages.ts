import { randomUUID } from 'node:crypto';

import { addMinutes } from '@/lib/dates';

import { queryDatabase } from '../scripts/backend';
import { withId } from './api';
import type { SeedContext } from './context';
import type { StaffKey } from './people';

const HOUR = 60;
const DAY = 24 * HOUR;

interface SeedThread {
  title?: string;
  /** How many of the messages each member has read. The first member creates the thread. */
  readCounts: Partial<Record<StaffKey, number>>;
  messages: [sender: StaffKey, ageMinutes: number, text: string][];
}

const threads: SeedThread[] = [
  {
    title: 'Team Nord',
    readCounts: { marek: 7, jana: 5, aylin: 7, tobias: 3, sara: 7 },
    messages: [
      ['marek', DAY + 50, 'Die Teamsitzung beginnt diese Woche schon um 8:30 Uhr.'],
      ['tobias', DAY + 35, 'Danke, ich bringe die Unterlagen zur Hilfeplanung mit.'],
      ['jana', DAY + 20, 'Passt bei mir.'],
      ['marek', 95, 'Zwei Besuche für morgen sind noch im Pool. Kann jemand helfen?'],
      ['jana', 92, 'Ich kann den um neun übernehmen.'],
      ['aylin', 45, 'Der Kindersitz liegt wieder im Polo.'],
      ['aylin', 44, 'Der Schlüssel hängt am Brett im Büro.'],
    ],
  },
  {
    readCounts: { marek: 3, jana: 2 },
    messages: [
      ['jana', 3 * HOUR, 'Hast du heute zehn Minuten für eine kurze Fallbesprechung?'],
      ['marek', 170, 'Gern. Ich schaue in den Kalender.'],
      ['marek', 20, 'Passt dir 15 Uhr? Ich rufe dich an.'],
    ],
  },
  {
    readCounts: { aylin: 2, jana: 2 },
    messages: [
      ['aylin', DAY + 3 * HOUR, 'Kennst du eine Dolmetscherin für Dari?'],
      ['jana', DAY + 2 * HOUR, 'Ja, über den Sprachmittlerpool der Stadt. Die Nummer liegt im Büro.'],
    ],
  },
  {
    title: 'Sommerfest',
    readCounts: { tobias: 2, jana: 2, aylin: 2 },
    messages: [
      ['tobias', 6 * DAY, 'Der Gemeindesaal ist reserviert.'],
      ['aylin', 6 * DAY - 40, 'Super, dann kümmere ich mich um die Spielstationen.'],
    ],
  },
  {
    title: 'Leitungsrunde',
    readCounts: { sara: 1, marek: 0 },
    messages: [['sara', 4 * HOUR, 'Bitte denk an die Verlängerungsanträge für das nächste Quartal.']],
  },
];

interface SeedNotice {
  author: StaffKey;
  ageMinutes: number;
  readers: StaffKey[];
  input: { title: string; body: string; pinned?: boolean };
}

const notices: SeedNotice[] = [
  {
    author: 'sara',
    ageMinutes: 12 * DAY,
    readers: ['jana', 'aylin', 'tobias', 'marek'],
    input: {
      title: 'Rufbereitschaft im Kinderschutz',
      body: 'Bei gewichtigen Anhaltspunkten für eine Gefährdung ruft bitte sofort die Koordination an.\n\nAußerhalb der Bürozeiten gilt der Plan der Rufbereitschaft. Bei akuter Gefahr wählt die 110.',
      pinned: true,
    },
  },
  {
    author: 'marek',
    ageMinutes: 2 * HOUR,
    readers: ['aylin', 'sara'],
    input: {
      title: 'Fortbildung: Traumapädagogik',
      body: 'Im nächsten Monat bieten wir zwei Tage Fortbildung im Haus an. Es gibt acht Plätze.\n\nMeldet euch bitte bis Ende der Woche bei mir. Die Zeit bucht ihr als interne Tätigkeit.',
    },
  },
  {
    author: 'sara',
    ageMinutes: 5 * DAY,
    readers: ['jana', 'aylin', 'marek'],
    input: {
      title: 'Monatsabschluss bis zum dritten Werktag',
      body: 'Das Jugendamt erwartet die Leistungsnachweise künftig früher. Bitte reicht euren Monat bis zum dritten Werktag ein.',
    },
  },
];

async function seedThread({ users, now, databaseUrl }: SeedContext, thread: SeedThread): Promise<void> {
  const threadId = randomUUID();
  const memberKeys = Object.keys(thread.readCounts) as StaffKey[];
  await users[memberKeys[0]!].api.PUT('/threads/{id}', {
    ...withId(threadId),
    body: { title: thread.title, memberIds: memberKeys.map((key) => users[key].id) },
  });
  for (const [sender, , text] of thread.messages)
    await users[sender].api.PUT('/messages/{id}', { ...withId(randomUUID()), body: { threadId, text } });
  for (const key of memberKeys) {
    const body = { sequence: thread.readCounts[key] ?? 0 };
    await users[key].api.POST('/threads/{id}/read', { ...withId(threadId), body });
  }
  await queryDatabase(
    databaseUrl,
    'UPDATE messages SET sent_at = ($2::timestamptz[])[sequence] WHERE thread_id = $1',
    [threadId, thread.messages.map(([, ageMinutes]) => addMinutes(now, -ageMinutes))],
  );
}

async function seedNotice({ users, now, databaseUrl }: SeedContext, notice: SeedNotice): Promise<void> {
  const id = randomUUID();
  await users[notice.author].api.PUT('/notices/{id}', { ...withId(id), body: notice.input });
  for (const key of notice.readers) await users[key].api.POST('/notices/{id}/read', withId(id));
  await queryDatabase(databaseUrl, 'UPDATE notices SET published_at = $2 WHERE id = $1', [
    id,
    addMinutes(now, -notice.ageMinutes),
  ]);
}

export async function seedMessages(context: SeedContext): Promise<void> {
  await Promise.all([
    ...threads.map((thread) => seedThread(context, thread)),
    ...notices.map((notice) => seedNotice(context, notice)),
  ]);
}
