import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '@/testing/builders';
import { buildDocumentation } from '@/testing/documentation-builders';
import { renderWithSession } from '@/testing/render';
import { createJsonResponse } from '@/testing/test-network';
import { createTestSession } from '@/testing/test-session';

import { HistoryList } from './history-list';

describe('HistoryList', () => {
  it('finds text that is stored with entities, beyond the first page', async () => {
    const client = buildClient();
    const documentation = [
      ...Array.from({ length: 50 }, () => buildDocumentation({ clientId: client.id })),
      buildDocumentation({
        clientId: client.id,
        occurredAt: '2026-01-05T09:00:00Z',
        bodyHtml: '<html><p>M&#252;ller sagt "ja"</p></html>',
      }),
    ];
    renderWithSession(
      await createTestSession({ records: { client: [client], documentation } }),
      <HistoryList clientId={client.id} />,
    );

    fireEvent.press(await screen.findByLabelText('Search and filter'));
    fireEvent.changeText(screen.getByLabelText('Search the history'), 'mueller');

    expect(await screen.findByText('Müller sagt "ja"')).toBeOnTheScreen();
    expect(screen.queryByText(/Morgenplan/)).not.toBeOnTheScreen();
  });

  it("replaces the cached history of a client that the coordinator is not assigned to with the server's", async () => {
    const client = buildClient({ assignedUserIds: [] });
    const deletedDraft = buildDocumentation({ clientId: client.id });
    const entry = buildDocumentation({ clientId: client.id, type: 'parent_meeting' });
    const session = await createTestSession({
      user: { role: 'coordinator' },
      records: { client: [client], documentation: [deletedDraft] },
    });
    session.device.network.respond(`GET /clients/${client.id}/history`, () =>
      createJsonResponse({
        items: [{ id: entry.id, at: entry.occurredAt, documentation: entry }],
        nextCursor: null,
      }),
    );

    renderWithSession(session, <HistoryList clientId={client.id} />);

    expect(await screen.findByText('Parent meeting')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Home visit')).not.toBeOnTheScreen());
  });
});
