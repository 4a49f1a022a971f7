import * as absences from './texts/absences';
import * as account from './texts/account';
import * as calendar from './texts/calendar';
import * as clients from './texts/clients';
import * as common from './texts/common';
import * as dashboard from './texts/dashboard';
import * as documentation from './texts/documentation';
import * as files from './texts/files';
import * as fleet from './texts/fleet';
import * as messages from './texts/messages';
import * as notices from './texts/notices';
import * as notifications from './texts/notifications';
import * as pool from './texts/pool';
import * as quotas from './texts/quotas';
import * as staff from './texts/staff';
import * as statements from './texts/statements';
import * as sync from './texts/sync';
import * as tasks from './texts/tasks';
import * as time from './texts/time';

const textFiles = [
  common,
  absences,
  account,
  calendar,
  clients,
  dashboard,
  documentation,
  files,
  fleet,
  messages,
  notices,
  notifications,
  pool,
  quotas,
  staff,
  statements,
  sync,
  tasks,
  time,
] as const;

type Intersect<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer All,
) => void
  ? All
  : never;

/** Each file has a top-level key of its own, and adds its problem codes to `errors`. */
export type Texts = Intersect<(typeof textFiles)[number]['en']>;

export type Language = 'de' | 'en';

export function getTexts(language: Language): Texts {
  const parts = textFiles.map((file) => file[language]);
  return Object.assign({}, ...parts, { errors: Object.assign({}, ...parts.map((part) => part.errors)) });
}
