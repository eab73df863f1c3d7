import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

test('medicine prefilled from a reminder is given at the venue and shown at home', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const teacher = await createUser({ role: 'staff', displayName: 'Hana' });
  const dog = await createDog(guardian);
  await guardian.api.post(`/dogs/${dog.id}/reminders`, {
    kind: 'medicine',
    label: 'Ear drops',
    times: ['13:00'],
    days: [1, 2, 3, 4, 5, 6, 7],
  });
  const stay = { dogId: dog.id, status: 'checked_in', service: 'hotel' };
  const booking = await api.post('/dev/bookings', stay);

  const guardianPage = await openApp(guardian, `/bookings/${booking.id}`);
  await guardianPage.getByRole('button', { name: /Ear drops.*From your reminders/ }).click();
  await guardianPage.getByLabel('How to give it (optional)').fill('Two drops');
  await guardianPage.getByRole('button', { name: 'Save' }).click();
  await expect(guardianPage.getByRole('heading', { name: "Today's doses" })).toBeVisible();

  const teacherPage = await openApp(teacher, '/staff/doses');
  await expect(teacherPage.getByText('Two drops')).toBeVisible();
  await teacherPage.getByRole('button', { name: /^Mark given/ }).click();
  await expect(teacherPage.getByText('1 of 1 given')).toBeVisible();

  await guardianPage.goto('/diary?section=reminders');
  await expect(guardianPage.getByText(/^Given by Hana at /)).toBeVisible();
  await expect(guardianPage.getByRole('button', { name: /^Mark given/ })).toBeHidden();
});
