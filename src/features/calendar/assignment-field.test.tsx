import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildAssignment, buildRange } from '@/testing/planning-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { AssignmentField } from './assignment-field';

const CLIENT_ID = 'client';
const first = buildAssignment({ clientId: CLIENT_ID, ...buildRange('2027-01-18 09:00', '2027-01-18 10:00') });
const second = buildAssignment({
  clientId: CLIENT_ID,
  ...buildRange('2027-01-18 10:00', '2027-01-18 11:00'),
});

function ControlledField() {
  const [value, setValue] = useState<string>();
  return (
    <AssignmentField
      preselectsCurrent
      clientId={CLIENT_ID}
      instant={second.start}
      value={value}
      onChange={setValue}
    />
  );
}

async function renderField() {
  renderWithSession(
    await createTestSession({ records: { assignment: [first, second] } }),
    <ControlledField />,
  );
}

describe('AssignmentField', () => {
  it('preselects the assignment that starts at the instant over the one that ends then', async () => {
    await renderField();

    expect(await screen.findByLabelText(/^Assignment: .*10:00–11:00/)).toBeOnTheScreen();
  });

  it('keeps the choice of no assignment', async () => {
    await renderField();

    fireEvent.press(await screen.findByLabelText(/^Assignment: .*10:00–11:00/));
    fireEvent.press(await screen.findByText('No assignment'));

    expect(await screen.findByLabelText('Assignment: No assignment')).toBeOnTheScreen();
  });
});
