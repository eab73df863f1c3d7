import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

const SATURDAY = '2027-03-06';

function buildDaycare(dogId: string, date: string) {
  const [startAt, endAt] = [`${date}T10:00:00+09:00`, `${date}T18:00:00+09:00`];
  return { dogId, service: 'daycare', startAt, endAt };
}

/** The two taps from the board. */
async function checkIn(page: Page, dogName: string) {
  await pressButton(page, `Check in, ${dogName}`);
  await pressButton(page, 'Check in');
  await expect(page.getByText(`${dogName} is checked in`)).toBeVisible();
}

async function checkOut(page: Page, dogName: string) {
  await pressButton(page, `Check out, ${dogName}`);
  await pressButton(page, 'Check out');
  await expect(page.getByText(`${dogName} is checked out`)).toBeVisible();
}

/** Starts on the board and ends on the new customer's page. */
async function addCustomerWithDog(page: Page, name: string, dogName: string) {
  await pressButton(page, 'Search customers');
  await pressButton(page, 'New customer');
  await page.getByRole('textbox', { name: "Guardian's name" }).fill(name);
  await page.getByRole('textbox', { name: 'Contact number' }).fill('010 2000 7788');
  await pressButton(page, 'Save and add their dog');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(dogName);
  await pressButton(page, 'Breed');
  await pressButton(page, 'Maltese');
  await page.getByRole('textbox', { name: 'Weight' }).fill('3,8');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Maltese · 3\.8 kg/ })).toBeVisible();
}

test('staff confirm a request, check the dog in and check it out', async ({
  createUser,
  openApp,
  setClock,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const booking = await guardian.api.post('/bookings', buildDaycare(dog.id, '2027-03-01'));
  const page = await openApp(await createUser({ role: 'staff' }), '/staff');

  await pressButton(page, 'Confirm, Bori');
  await checkIn(page, 'Bori');
  await setClock('2027-03-01T17:45:00+09:00');
  await page.reload();
  await checkOut(page, 'Bori');

  await expect(page.getByRole('radio', { name: 'Gone home 1' })).toBeVisible();
  expect((await guardian.api.get(`/bookings/${booking.id}`)).status).toBe('completed');
});

test('the guardian sees the estimate and the reason that staff gave', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const booking = await guardian.api.post('/bookings', buildDaycare(dog.id, SATURDAY));
  const page = await openApp(await createUser({ role: 'staff' }), '/staff');

  await pressButton(page, /^Bori.*Requested/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Adjust estimate and confirm');
  await page.getByRole('textbox', { name: 'Estimate' }).fill('25,000');
  await page.getByRole('textbox', { name: 'Reason' }).fill('First visit');
  await pressButton(page.getByRole('dialog'), 'Confirm');
  await expect(page.getByRole('button', { name: 'Check in', exact: true })).toBeVisible();

  const guardianPage = await openApp(guardian, `/bookings/${booking.id}`);
  await expect(guardianPage.getByLabel('Estimated total ₩25,000')).toBeVisible();
  await expect(guardianPage.getByText('First visit').first()).toBeVisible();
});

test('staff undo a check-out and a check-in, then cancel the booking', async ({
  api,
  createUser,
  openApp,
}) => {
  const dog = await createDog(await createUser());
  const staff = await createUser({ role: 'staff' });
  const booking = await api.post('/dev/bookings', { dogId: dog.id, status: 'completed' });
  const page = await openApp(staff, `/bookings/${booking.id}`);
  const dialog = page.getByRole('dialog');

  await pressButton(page, 'Undo check-out');
  await pressButton(dialog, 'Undo check-out');
  await expect(page.getByText('Check-out undone')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Undo check-in');
  await pressButton(page.getByRole('dialog', { name: 'Undo check-in' }), 'Undo check-in');
  await expect(page.getByText('Check-in undone')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(dialog, 'Cancel booking');
  await pressButton(page, 'No-show');
  await pressButton(page.getByRole('dialog', { name: 'Cancel this booking?' }), 'Cancel booking');

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  expect((await staff.api.get(`/bookings/${booking.id}`)).timeline.at(-1).reason).toBe('No-show');
});

test('a Saturday runs from a phone booking to the last check-out', async ({
  createUser,
  openApp,
  setClock,
}) => {
  test.slow();
  const guardian = await createUser();
  const [bori, mochi] = [await createDog(guardian), await createDog(guardian, { name: 'Mochi' })];
  const booking = await guardian.api.post('/bookings', {
    ...buildDaycare(bori.id, SATURDAY),
    additionalDogIds: [mochi.id],
  });
  await guardian.api.put(`/bookings/${booking.id}/medicines`, {
    items: [{ label: 'Ear drops', times: ['13:00'] }],
  });
  await setClock(`${SATURDAY}T10:00:00+09:00`);
  const page = await openApp(await createUser({ role: 'staff' }), '/staff');

  async function openBoardAt(time: string) {
    await setClock(`${SATURDAY}T${time}:00+09:00`);
    await page.goto('/staff');
  }

  await test.step('a new customer books daycare by phone', async () => {
    await addCustomerWithDog(page, 'Junghee', 'Boksil');
    await pressButton(page, 'Book or check in');
    await page.getByRole('radio', { name: 'Daycare' }).click();
    await pressButton(page, 'Choose dates');
    await page.getByRole('checkbox', { name: 'Saturday, 6 March' }).click();
    await page
      .getByRole('radiogroup', { name: 'Pick-up' })
      .getByRole('radio', { name: '18:00' })
      .click();
    await pressButton(page, 'Review');
    await page.getByRole('switch', { name: 'Check in now' }).setChecked(false);
    await pressButton(page, 'Book for customer');
    await expect(page.getByText('Booking saved')).toBeVisible();
  });

  await test.step('two dogs are confirmed together, and all three arrive', async () => {
    await openBoardAt('10:05');
    await pressButton(page, /^Confirm all 2/);
    for (const name of ['Bori', 'Mochi', 'Boksil']) await checkIn(page, name);
    await expect(page.getByRole('progressbar', { name: 'Daycare: 3 of 25' })).toBeVisible();
  });

  await test.step('the 13:00 medicine is recorded', async () => {
    await openBoardAt('13:00');
    await expect(page.getByText(/medicine 13:00/)).toBeVisible();
    await pressButton(page, 'Doses, Due 13:00');
    await pressButton(page, /^Mark given/);
    await expect(page.getByText('1 of 1 given')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText(/medicine 13:00/)).toBeHidden();
  });

  await test.step('a report card takes three taps', async () => {
    await pressButton(page, /^Boksil Daycare/);
    await pressButton(page, 'Report card');
    await pressButton(page, 'Send to the family');
    await expect(page.getByText('Report card sent')).toBeVisible();
  });

  await test.step('every dog goes home', async () => {
    await openBoardAt('17:50');
    for (const name of ['Bori', 'Mochi', 'Boksil']) await checkOut(page, name);
    await expect(page.getByRole('radio', { name: 'Gone home 3' })).toBeVisible();
  });
});

test('the account that enters an owner invite receives the dog', async ({
  createUser,
  openApp,
}) => {
  const staffPage = await openApp(await createUser({ role: 'staff' }), '/staff');
  await addCustomerWithDog(staffPage, 'Junghee', 'Boksil');
  const inviteResponse = staffPage.waitForResponse(
    (response) => response.url().endsWith('/owner-invite') && response.status() === 201,
  );
  await pressButton(staffPage, /^Invite to the app/);
  const { code } = await (await inviteResponse).json();
  await expect(staffPage.getByRole('dialog')).toContainText(code);
  const guardian = await createUser();

  const page = await openApp(guardian, `/join?code=${code}`);
  await pressButton(page, 'Join');

  await expect(page.getByText(/Boksil/).first()).toBeVisible();
  expect((await guardian.api.get('/dogs')).items).toMatchObject([
    { name: 'Boksil', role: 'owner' },
  ]);
});

test('a pinned announcement shows on Home and is pushed', async ({ api, createUser, openApp }) => {
  const guardian = await createUser();
  const page = await openApp(await createUser({ role: 'staff' }), '/staff/announcements');

  await pressButton(page, 'New announcement');
  await page.getByRole('textbox', { name: 'Title' }).fill('The playroom is bigger');
  await pressButton(page, 'Save');
  await pressButton(page, 'Send push');
  await pressButton(page.getByRole('dialog'), 'Send push');

  const guardianPage = await openApp(guardian, '/');
  await expect(guardianPage.getByText('The playroom is bigger')).toBeVisible();
  await expect
    .poll(() => api.listOutbox())
    .toContainEqual(expect.objectContaining({ channel: 'push', recipient: guardian.id }));
});

test('a new breed group adds its surcharge to the price list', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ role: 'staff' }), '/staff/prices');

  await pressButton(page, 'Add');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Hounds');
  await pressButton(page, 'Add a breed');
  await pressButton(page, 'Beagle');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Hotel prices');
  await page.getByRole('radio', { name: 'Hounds' }).click();
  await page.getByRole('textbox', { name: 'Surcharge, size M' }).fill('5000');
  await pressButton(page, 'Save');

  await expect(page.getByText('Hounds: +₩5,000')).toBeVisible();
});

test('staff write first to a customer who has never written', async ({ createUser, openApp }) => {
  const guardian = await createUser();
  const page = await openApp(
    await createUser({ role: 'staff' }),
    `/staff/customers/${guardian.id}`,
  );
  const guardianPage = await openApp(guardian, '/chat');

  await pressButton(page, 'Message');
  await page.getByRole('textbox', { name: 'Message' }).fill('Bori left her leash here');
  await pressButton(page, 'Send');

  await expect(guardianPage.getByText('Bori left her leash here')).toBeVisible();
});

test('a reload stays on the chat inbox', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ role: 'staff' }), '/staff');
  await pressButton(page, 'Chat inbox');
  await expect(page).toHaveURL('/staff/chats');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Chat inbox' })).toBeVisible();
  await expect(page).toHaveURL('/staff/chats');
});
