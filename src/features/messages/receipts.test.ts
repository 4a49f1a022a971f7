import { buildMessage, buildThread } from '@/testing/messages-builders';

import { countReaders } from './receipts';

describe('countReaders', () => {
  it('counts neither the sender nor a member who joined later', () => {
    const thread = buildThread({
      readPositions: [
        { userId: 'sender', joinedSequence: 0, readSequence: 5 },
        { userId: 'reader', joinedSequence: 0, readSequence: 5 },
        { userId: 'non-reader', joinedSequence: 0, readSequence: 4 },
        { userId: 'later-member', joinedSequence: 5, readSequence: 5 },
      ],
    });

    const actual = countReaders(thread, buildMessage({ senderId: 'sender', sequence: 5 }));

    expect(actual).toEqual({ readerCount: 1, recipientCount: 2 });
  });
});
