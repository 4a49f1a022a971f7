import { parseArgs } from 'node:util';

import { buildServer } from '../scripts/backend';
import { startTemporaryServer } from '../scripts/temporary-server';
import { checkAuditChain, checkCaches, checkLedger, replayOutboxes } from './checks';
import { runRandomOperation } from './operations';
import { createRandom } from './random';
import { createWorld } from './world';

const FAULT_RATE = 0.03;

const { values: options } = parseArgs({
  options: {
    operations: { type: 'string', default: '1500' },
    seed: { type: 'string', default: '2027' },
    'without-idempotency': { type: 'boolean', default: false },
  },
});

/** The seed fixes the sequence of choices. Timing still varies, because syncs run beside the operations. */
async function runSimulation(): Promise<void> {
  await buildServer();
  const server = await startTemporaryServer('simulation');
  try {
    const network = { faultRate: FAULT_RATE, sendsIdempotencyKeys: !options['without-idempotency'] };
    const world = await createWorld(server, createRandom(Number(options.seed)), network);
    for (let index = 0; index < Number(options.operations); index++) await runRandomOperation(world);
    await replayOutboxes(world);
    await checkLedger(world);
    await checkCaches(world);
    await checkAuditChain(world);
    const { savedTokens, rejectionCountByCode } = world.ledger;
    console.log(
      `${options.operations} operations with seed ${options.seed}: all ${savedTokens.size} saves are accounted for.`,
    );
    console.log('Rejections shown:', rejectionCountByCode);
  } finally {
    await server.stop();
  }
}

runSimulation().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
