import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/schema';
import type { RouteProps } from '@/components/screen-definitions';
import { listOutboxItems } from '@/sync/outbox-items';
import { TEST_USER_ID } from '@/testing/builders';
import { buildNotice, TEST_COLLEAGUE } from '@/testing/messages-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { NoticeScreen } from './notice-screen';
import { listUnreadNotices } from './queries';

async function renderNotice(role: Role, notice = buildNotice()) {
  const session = await createTestSession({
    user: { role },
    records: { user: [TEST_COLLEAGUE], notice: [notice] },
  });
  const props = { route: { params: { id: notice.id } } } as RouteProps<'Notice'>;
  renderWithSession(session, <NoticeScreen {...props} />);
  await screen.findByText(notice.title);
  return session;
}

describe('NoticeScreen', () => {
  it('marks the notice as read', async () => {
    const session = await renderNotice('caseworker');

    await waitFor(async () => expect(await listUnreadNotices(session.database, TEST_USER_ID)).toEqual([]));
  });

  it('shows a caseworker neither the readers nor the actions', async () => {
    await renderNotice('caseworker', buildNotice({ readBy: [TEST_USER_ID] }));

    expect(screen.queryByText(/Read by|Edit|Pin|Withdraw/)).not.toBeOnTheScreen();
  });

  it('pins at the revision that the coordinator saw', async () => {
    const session = await renderNotice('coordinator', buildNotice({ readBy: [TEST_USER_ID], revision: 3 }));

    fireEvent.press(screen.getByText('Pin'));

    await screen.findByText('Pinned');
    expect(await listOutboxItems(session.database)).toMatchObject([
      { request: { body: { pinned: true, revision: 3 } } },
    ]);
  });
});
