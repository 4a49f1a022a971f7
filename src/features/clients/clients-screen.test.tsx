import { fireEvent, screen } from '@testing-library/react-native';

import { buildClient } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { ClientsScreen } from './clients-screen';

describe('ClientsScreen', () => {
  it('shows the empty state without clients', async () => {
    renderWithSession(await createTestSession(), <ClientsScreen />);

    expect(await screen.findByText('No clients assigned')).toBeOnTheScreen();
  });

  it('filters by file number', async () => {
    const clients = [
      buildClient({ fileNumber: '25-0291' }),
      buildClient({ firstName: 'Leon', fileNumber: '26-0412' }),
    ];
    renderWithSession(await createTestSession({ records: { client: clients } }), <ClientsScreen />);

    fireEvent.changeText(await screen.findByLabelText('Name or file number'), '0412');

    expect(await screen.findByText('Leon Özdemir')).toBeOnTheScreen();
    expect(screen.queryByText('Mia Özdemir')).not.toBeOnTheScreen();
  });
});
