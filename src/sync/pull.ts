import { getData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { SyncPage } from '@/api/schema';
import type { Transaction } from '@/database/database';
import { isKnownEntity, type Entity, type RecordByEntity } from '@/database/entities';
import { getLocalValue, setLocalValue } from '@/database/local-values';
import { deleteRecords, storeRecords } from '@/database/write-records';

import {
  hasPurgedReadableClient,
  PULL_STATE_KEY,
  purgeUnreadableRecords,
  resetCache,
  runWithFileCleanup,
} from './purge';
import type { SyncContext } from './types';

export interface PullState {
  cursor: string;
  /** Null until the first pull is complete. */
  lastSyncedAt: string | null;
  clockOffsetMs: number;
}

/** Fetches and stores pages until the cache is current. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let channelCount = 1;
  for (let hasMore = true; hasMore;) {
    const previous = await getLocalValue<PullState>(context.database, PULL_STATE_KEY);
    const page = await fetchPage(context, previous?.cursor);
    const state = await runWithFileCleanup(context, async (transaction) => {
      if (page && !(await hasPurgedReadableClient(transaction, page.clientIds))) {
        return storePage(transaction, context, page, previous);
      }
      await resetCache(transaction, context.userId);
      return null;
    });
    if (!page || !state) {
      context.status.setState({ firstSyncProgress: 0 });
      continue;
    }
    hasMore = page.hasMore;
    channelCount = Math.max(channelCount, page.remainingChannelCount + 1);
    context.status.setState({
      lastSyncedAt: state.lastSyncedAt,
      clockOffsetMs: state.clockOffsetMs,
      firstSyncProgress: state.lastSyncedAt ? null : 1 - page.remainingChannelCount / channelCount,
    });
  }
}

/** Returns null when the server no longer accepts `cursor`. */
async function fetchPage(context: SyncContext, cursor: string | undefined): Promise<SyncPage | null> {
  try {
    return await getData(context.api.GET('/sync', { params: { query: { cursor } } }));
  } catch (error) {
    if (cursor && hasErrorCode(error, 'cursor_invalid')) return null;
    throw error;
  }
}

function groupByEntity<Item extends { entity: string }>(items: Item[]): Map<Entity, Item[]> {
  const groups = new Map<Entity, Item[]>();
  for (const item of items) {
    if (!isKnownEntity(item.entity)) continue;
    const group = groups.get(item.entity) ?? [];
    group.push(item);
    groups.set(item.entity, group);
  }
  return groups;
}

async function storePage(
  transaction: Transaction,
  context: SyncContext,
  page: SyncPage,
  previous: PullState | null,
): Promise<PullState> {
  for (const [entity, changes] of groupByEntity(page.changes)) {
    await storeRecords(
      transaction,
      entity,
      changes.map((change) => change.record as unknown as RecordByEntity[Entity]),
    );
  }
  for (const [entity, removals] of groupByEntity(page.removals)) {
    await deleteRecords(
      transaction,
      entity,
      removals.map((removal) => removal.id),
    );
  }
  await transaction.query(
    'UPDATE outbox SET was_pulled = 1 WHERE attempt_count > 0 AND id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...page.changes, ...page.removals].map((item) => item.id))],
  );
  await purgeUnreadableRecords(transaction, context.userId, page);

  const now = context.device.getNow();
  const state: PullState = {
    cursor: page.cursor,
    lastSyncedAt: page.hasMore ? (previous?.lastSyncedAt ?? null) : now.toISOString(),
    clockOffsetMs: Date.parse(page.serverTime) - now.getTime(),
  };
  await setLocalValue(transaction, PULL_STATE_KEY, state);
  return state;
}
