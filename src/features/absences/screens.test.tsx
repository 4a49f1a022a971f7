import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RouteProps } from '@/components/screen-definitions';
import { listRecords } from '@/database/read-records';
import { buildAbsence } from '@/testing/absences-builders';
import { buildUser } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import { createTestSession, type TestSessionOptions } from '@/testing/test-session';

import { AbsenceEditorScreen } from './absence-editor-screen';
import { ApprovalsScreen } from './approvals-screen';
import { SickReportSheet } from './sick-report-sheet';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(button));
}

describe('AbsenceEditorScreen', () => {
  async function renderEditor(options: TestSessionOptions = {}) {
    const session = await createTestSession({ now: '2027-07-01T08:00:00Z', ...options });
    renderWithSession(session, <AbsenceEditorScreen {...({ route: {} } as RouteProps<'AbsenceEditor'>)} />);
    await pressButton(/^12 July 2027/);
    await pressButton(/^16 July 2027/);
    return session;
  }

  it('shows working days and balance without the holiday', async () => {
    await renderEditor({ organisation: { holidays: [{ date: '2027-07-14', name: 'Fronleichnam' }] } });

    expect(await screen.findByText('4 working days')).toBeOnTheScreen();
    expect(
      await screen.findByText('Not counted: Corpus Christi. 26 days of 2027 remain afterwards.'),
    ).toBeOnTheScreen();
  });

  it('sends the tapped days and keeps them after a refusal', async () => {
    const { device } = await renderEditor();
    device.network.respond('PUT /absences/', () => createProblemResponse(409, 'absence_overlap'));

    await pressButton('Send request');

    expect(await screen.findByText('Overlaps another absence')).toBeOnTheScreen();
    expect(screen.getByText('12–16 Jul')).toBeOnTheScreen();
    expect(device.network.requests[0]?.body).toMatchObject({
      startDate: '2027-07-12',
      endDate: '2027-07-16',
    });
  });
});

describe('SickReportSheet', () => {
  it('extends the report that covers today', async () => {
    const running = buildAbsence({ kind: 'sick' });
    const session = await createTestSession({
      now: '2027-07-16T08:00:00Z',
      isOnline: false,
      records: { absence: [running] },
    });
    const onClose = jest.fn();
    renderWithSession(session, <SickReportSheet userId={session.userId} onClose={onClose} />);

    await pressButton('Report sick until Sat, 17 Jul');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await listRecords(session.database, 'absence')).toMatchObject([
      { id: running.id, startDate: '2027-07-12', endDate: '2027-07-17' },
    ]);
  });
});

describe('ApprovalsScreen', () => {
  const aylin = buildUser({ id: randomUUID(), displayName: 'Aylin Demir' });
  const manager = buildUser({ id: randomUUID(), displayName: 'Sara Ziegler', role: 'manager' });
  const request = buildAbsence({ userId: aylin.id, status: 'requested' });

  async function renderApprovals(absence = [request], isOnline = true) {
    const session = await createTestSession({
      user: { role: 'coordinator' },
      records: { user: [aylin, manager], absence },
      isOnline,
    });
    renderWithSession(session, <ApprovalsScreen />);
    return session;
  }

  it('names who else is away', async () => {
    await renderApprovals([
      request,
      buildAbsence({ userId: manager.id, startDate: '2027-07-16', endDate: '2027-07-20' }),
    ]);

    expect(await screen.findByText('Also away: Sara Ziegler (16–20 Jul).')).toBeOnTheScreen();
  });

  it('omits the own request while there is another approver', async () => {
    await renderApprovals([buildAbsence({ status: 'requested' })]);

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  it('disables decisions offline', async () => {
    await renderApprovals([request], false);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Approve')).toBeDisabled();
  });

  it('sends the reason and the revision of a rejection', async () => {
    const { device } = await renderApprovals();
    device.network.respond('POST /absences/', () => createJsonResponse({ ...request, status: 'rejected' }));
    await pressButton('Reject');

    fireEvent.changeText(await screen.findByLabelText('Reason'), ' No cover ');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Reject request' })));

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
    expect(device.network.requests[0]?.body).toEqual({ reason: 'No cover', revision: 1 });
  });
});
