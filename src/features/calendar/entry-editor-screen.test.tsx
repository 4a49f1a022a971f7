import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Absence } from '@/api/schema';
import type { RouteProps } from '@/components/screen-definitions';
import { listRecords } from '@/database/read-records';
import { buildClient, TEST_USER_ID } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { EntryEditorScreen } from './entry-editor-screen';

const vacation: Absence = {
  id: 'vacation',
  userId: TEST_USER_ID,
  kind: 'vacation',
  startDate: '2027-01-25',
  endDate: '2027-01-29',
  halfDay: false,
  status: 'approved',
  revision: 1,
};

async function renderNewAssignment(startDay: string) {
  const client = buildClient();
  const session = await createTestSession({
    isOnline: false,
    records: { client: [client], absence: [vacation] },
  });
  const props = { route: { name: 'AssignmentEditor', params: { startDay, clientId: client.id } } };
  renderWithSession(session, <EntryEditorScreen {...(props as RouteProps<'AssignmentEditor'>)} />);
  return session;
}

describe('EntryEditorScreen', () => {
  it('saves a series without the dates in an approved absence', async () => {
    const session = await renderNewAssignment('2027-01-18');

    fireEvent.press(await screen.findByText('Weekly'));
    await screen.findByText('1 date falls in an absence and is left out.');
    fireEvent.press(screen.getByText('Save'));

    await waitFor(async () => expect(await listRecords(session.database, 'assignment')).toHaveLength(12));
    const days = (await listRecords(session.database, 'assignment')).map(({ start }) => start.slice(0, 10));
    expect(days.slice(0, 2)).toEqual(['2027-01-18', '2027-02-01']);
  });

  it('disables Save for an assignment in an approved absence', async () => {
    await renderNewAssignment('2027-01-25');

    await screen.findByText('This falls in an approved absence.');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});
