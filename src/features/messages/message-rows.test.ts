import type { Message } from '@/api/schema';
import { TEST_USER_ID } from '@/testing/builders';
import { buildMessage } from '@/testing/messages-builders';

import { findFirstUnreadIndex, getMessageRow } from './message-rows';
import type { ThreadMessage } from './read-messages';

function buildSentMessage(overrides: Partial<Message>): ThreadMessage {
  return { ...buildMessage(overrides), isUnsent: false, rejection: null };
}

describe('getMessageRow', () => {
  it('starts a day at midnight in the organisation’s time zone', () => {
    const messages = ['2027-01-14T00:30:00Z', '2027-01-13T23:00:00Z', '2027-01-13T22:59:00Z'].map((sentAt) =>
      buildSentMessage({ sentAt }),
    );
    const options = { timeZone: 'Europe/Berlin', firstUnreadId: undefined, hasOlderMessages: false };

    const days = messages.map((_, index) => getMessageRow(messages, index, options).startsDay);

    expect(days).toEqual([undefined, '2027-01-14', '2027-01-13']);
  });
});

describe('findFirstUnreadIndex', () => {
  const messages = [
    buildSentMessage({ sequence: 4 }),
    buildSentMessage({ sequence: 3 }),
    buildSentMessage({ sequence: 2, senderId: TEST_USER_ID }),
    buildSentMessage({ sequence: 1 }),
  ];

  it('skips the user’s own message', () => {
    expect(findFirstUnreadIndex(messages, { readSequence: 1, lastUnreadSequence: 4 }, TEST_USER_ID)).toBe(1);
  });

  it('finds none before the page with the first unread message is loaded', () => {
    const range = { readSequence: 1, lastUnreadSequence: 4 };

    expect(findFirstUnreadIndex(messages.slice(0, 2), range, TEST_USER_ID)).toBe(-1);
  });

  it('ignores messages that arrived after the thread opened', () => {
    expect(findFirstUnreadIndex(messages, { readSequence: 1, lastUnreadSequence: 0 }, TEST_USER_ID)).toBe(-1);
  });
});
