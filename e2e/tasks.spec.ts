import { expect, queryServerDatabase, test } from './support/fixtures';

test('a coordinator assigns a task, and the caseworker checks it off', async ({
  organisation,
  openPhone,
}) => {
  const caseworker = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  const client = await organisation.createClient([caseworker]);
  const [phone, coordinatorPhone] = await Promise.all([openPhone(caseworker), openPhone(coordinator)]);
  await coordinatorPhone.tapTab('More');
  await coordinatorPhone.tap(/^Tasks/);
  await coordinatorPhone.tap('New task');
  await coordinatorPhone.fill('What needs doing?', 'Send progress report');
  await coordinatorPhone.tap('Tomorrow');
  await coordinatorPhone.pickOption('Client', /Mia Özdemir/);
  await coordinatorPhone.pickOption('Assigned to', /Jana Weber/);
  await coordinatorPhone.tap('Save');

  await phone.tap(phone.page.getByRole('checkbox', { name: 'Send progress report' }));

  await coordinatorPhone.tapTab('Done');
  await expect(coordinatorPhone.page.getByRole('checkbox', { name: 'Send progress report' })).toBeChecked();
  expect(await queryServerDatabase('SELECT user_id FROM tasks WHERE client_id = $1', [client.id])).toEqual([
    { user_id: caseworker.id },
  ]);
});
