import { pressButton } from './support/controls';
import { expect, test, type TestUser } from './support/fixtures';

const DOG = { name: 'Boksil', breed: 'maltese', sex: 'female', weightKg: 3.8 };

async function createCustomer(staff: TestUser) {
  const customer = await staff.api.post('/staff/customers', { displayName: 'Junghee' });
  await staff.api.post('/dogs', { ...DOG, ownerId: customer.id });
  return customer;
}

test('a walk-in is checked in over capacity after a confirmation', async ({
  api,
  createUser,
  openApp,
}) => {
  const staff = await createUser({ role: 'staff' });
  const otherDog = await (await createUser()).api.post('/dogs', { ...DOG, name: 'Bori' });
  await api.post('/dev/bookings', { dogId: otherDog.id, status: 'checked_in' });
  const capacity = await staff.api.get('/venue/capacity');
  await staff.api.put('/venue/capacity', { ...capacity, daycare: 1 });
  const customer = await createCustomer(staff);
  const page = await openApp(staff, `/staff/customers/${customer.id}`);

  await pressButton(page, 'Book or check in');
  await page.getByRole('radio', { name: 'Daycare' }).click();
  await pressButton(page, 'Choose dates');
  await page.getByRole('checkbox', { name: 'Monday, 1 March' }).click();
  await pressButton(page, 'Review');
  await page.getByRole('switch', { name: 'Check in now' }).setChecked(true);
  await pressButton(page, 'Book for customer');
  await pressButton(page.getByRole('dialog', { name: 'Go over capacity?' }), 'Book over capacity');
  await expect(page.getByText('Booking saved')).toBeVisible();

  await page.goto('/staff');
  await expect(page.getByRole('progressbar', { name: 'Daycare: 2 of 1' })).toBeVisible();
});

test('staff delete a customer who has no login', async ({ createUser, openApp }) => {
  const staff = await createUser({ role: 'staff' });
  const customer = await createCustomer(staff);
  const page = await openApp(staff, `/staff/customers/${customer.id}`);

  await pressButton(page, /^Delete/);
  await pressButton(page.getByRole('dialog', { name: 'Delete this customer?' }), /^Delete/);

  await expect
    .poll(async () => (await staff.api.get('/staff/customers?search=Junghee')).items)
    .toEqual([]);
});

test("a chat thread shows the customer's dog and next booking", async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await guardian.api.post('/dogs', DOG);
  await api.post('/dev/bookings', { dogId: dog.id, service: 'hotel' });
  const { threadId } = await guardian.api.post('/chat/messages', { text: 'Hello' });

  const page = await openApp(await createUser({ role: 'staff' }), `/staff/chats/${threadId}`);

  await expect(page.getByRole('button', { name: /Hotel · Boksil/ })).toBeVisible();
});
