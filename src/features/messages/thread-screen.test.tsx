import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RouteProps } from '@/components/screen-definitions';
import { getLocalValue } from '@/database/local-values';
import { TEST_USER_ID } from '@/testing/builders';
import { buildMessage, buildThread, TEST_COLLEAGUE, TEST_THREAD_ID } from '@/testing/messages-builders';
import { renderWithSession } from '@/testing/render';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import { createTestSession, type TestSession } from '@/testing/test-session';

import { getDraftKey, saveDraft, sendMessage } from './mutations';
import { ThreadScreen } from './thread-screen';

function createSession(): Promise<TestSession> {
  return createTestSession({ records: { user: [TEST_COLLEAGUE], thread: [buildThread()] } });
}

function renderThread(session: TestSession) {
  const props = { route: { params: { id: TEST_THREAD_ID } } } as RouteProps<'Thread'>;
  return renderWithSession(session, <ThreadScreen {...props} />);
}

function acceptMessages({ device }: TestSession): void {
  let sequence = 0;
  device.network.respond('PUT /messages/', ({ path, body }) =>
    createJsonResponse(
      buildMessage({ ...body, id: path.split('/')[2], senderId: TEST_USER_ID, sequence: ++sequence }),
    ),
  );
}

describe('ThreadScreen', () => {
  it('shows offline messages as sending and then delivers them in order', async () => {
    const session = await createSession();
    await sendMessage(session, buildThread(), 'First');
    await sendMessage(session, buildThread(), 'Second');
    renderThread(session);
    expect(await screen.findAllByText('12:00 · Sending')).toHaveLength(2);

    acceptMessages(session);
    await act(session.sync.sendRequests);

    await waitFor(() => expect(screen.getAllByText('12:00 · Sent')).toHaveLength(2));
    expect(session.device.network.requests.map((request) => request.body.text)).toEqual(['First', 'Second']);
  });

  it('queues a refused message again on Try again', async () => {
    const session = await createSession();
    session.device.network.respond('PUT /messages/', () => createProblemResponse(409, 'recipient_inactive'));
    await sendMessage(session, buildThread(), 'Hello');
    await session.sync.sendRequests();
    renderThread(session);
    expect(await screen.findByText('12:00 · Not sent')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByText('12:00 · Sending')).toBeOnTheScreen();
  });

  it('restores the typed text when the thread opens again', async () => {
    const session = await createSession();
    const { unmount } = renderThread(session);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a sent');
    await waitFor(async () =>
      expect(await getLocalValue(session.database, getDraftKey(TEST_THREAD_ID))).not.toBeNull(),
    );
    unmount();

    renderThread(session);

    expect(await screen.findByDisplayValue('Half a sent')).toBeOnTheScreen();
  });

  it('removes the draft once it is sent', async () => {
    const session = await createSession();
    await saveDraft(session, TEST_THREAD_ID, 'Hello');
    renderThread(session);
    await screen.findByDisplayValue('Hello');

    fireEvent.press(screen.getByLabelText('Send'));

    await waitFor(async () =>
      expect(await getLocalValue(session.database, getDraftKey(TEST_THREAD_ID))).toBeNull(),
    );
  });

  it('keeps an overlong text and disables Send', async () => {
    renderThread(await createSession());

    fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(10_002));

    expect(await screen.findByText('The message is 2 characters too long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});
