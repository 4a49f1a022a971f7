import { seedAbsences } from './absences';
import { seedContacts } from './contacts';
import { seedDocumentation } from './documentation';
import { seedFiles } from './files';
import { seedFleet } from './fleet';
import { seedMessages } from './messages';
import { seedPlanning } from './planning';
import { seedQuotas } from './quotas';
import { seedStatements } from './statements';
import { seedTasks } from './tasks';
import { seedTime } from './time';
import { createSeedContext, seedAccounts, type SeedTarget } from './context';
import { EMPTY_ORGANISATION, MAIN_ORGANISATION } from './people';

/** Later steps build on earlier ones: time is booked on assignments before its months are locked. */
const steps = [
  seedContacts,
  seedQuotas,
  seedPlanning,
  seedDocumentation,
  seedTime,
  seedFiles,
  seedStatements,
  seedAbsences,
  seedFleet,
  seedTasks,
  seedMessages,
];

/** Creates both development organisations through the API. */
export async function seedDatabase(target: SeedTarget): Promise<void> {
  const context = await createSeedContext(target, MAIN_ORGANISATION);
  for (const seedStep of steps) await seedStep(context);
  await seedAccounts(target, EMPTY_ORGANISATION);
}
