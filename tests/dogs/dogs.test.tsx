import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createPage,
  mockApi,
  pickValue,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildBreed, buildDog } from '@/testing/diaryBuilders';

async function fillDogForm(breedText = '몰티즈', breedOption = 'Maltese') {
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Bori ');
  await pressButton('Breed');
  fireEvent.changeText(await screen.findByLabelText('Search or type a breed'), breedText);
  await pressButton(breedOption);
  fireEvent.changeText(screen.getByLabelText('Weight'), '8,2');
  fireEvent.press(screen.getByRole('radio', { name: 'Girl' }));
}

beforeEach(() => {
  mockApi('GET /breeds', createPage([buildBreed()]));
  mockApi('GET /dogs', createPage([buildDog()]));
  mockApi('GET /dogs/:dogId', buildDog());
});

test('the list shows each dog with its breed name, weight and size', async () => {
  await renderRoute('/dogs');

  expect(await screen.findByText('Maltese · 8.2 kg · M')).toBeOnTheScreen();
});

test("the list opens a dog's gallery", async () => {
  const app = await renderRoute('/dogs');

  await pressButton('Gallery');

  expect(app.getPathname()).toBe(`/dogs/${buildDog().id}/gallery`);
});

test('adding a dog sends the cleaned fields and opens its profile', async () => {
  const requests = mockApi('POST /dogs', buildDog());
  await renderRoute('/dogs/new');

  await fillDogForm();
  await pickValue('date', /^Birthday/, '2020-07-22');
  await pressButton('Save');

  expect(await screen.findByText('Size M')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    name: 'Bori',
    breed: 'maltese',
    weightKg: 8.2,
    sex: 'female',
    birthDate: '2020-07-22',
    neutered: false,
    allowsVisitorPosts: false,
    photoKey: null,
  });
});

test('a breed outside the catalogue is sent as typed', async () => {
  const requests = mockApi('POST /dogs', buildDog());
  await renderRoute('/dogs/new');

  await fillDogForm('Kishu', 'Use “Kishu”');
  await pressButton('Save');

  await waitFor(() => expect(requests[0].body.breed).toBe('Kishu'));
});

test('a failed save shows the reason and keeps the input', async () => {
  mockApi('POST /dogs', createErrorResponse(409, 'too_many_dogs', { maxCount: 20 }));
  await renderRoute('/dogs/new');

  await fillDogForm();
  await pressButton('Save');

  expect(await screen.findByText('You can add up to 20 dogs.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8,2');
});

test('editing the name does not send the untouched weight', async () => {
  const requests = mockApi('PATCH /dogs/:dogId', buildDog({ name: 'Dubu' }));
  await renderRoute('/dogs/dog-1/edit');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Dubu');
  await pressButton('Save');

  await waitFor(() => expect(requests[0].body.name).toBe('Dubu'));
  expect(requests[0].body).not.toHaveProperty('weightKg');
});

test('deleting a dog returns to the list after a confirmation', async () => {
  mockApi('DELETE /dogs/:dogId');
  const app = await renderRoute('/dogs/dog-1/edit');

  await pressButton('Delete this dog');
  await screen.findByText('Delete Bori?');
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/dogs'));
});

test('a family member can neither edit nor book from the profile', async () => {
  mockApi('GET /dogs/:dogId', buildDog({ role: 'family', canEdit: false }));

  await renderRoute('/dogs/dog-1');

  await screen.findByRole('button', { name: /^Family/ });
  expect(screen.queryByRole('button', { name: /Edit profile|Book a visit/ })).toBeNull();
});

test('the profile of a deleted dog offers a way back', async () => {
  mockApi('GET /dogs/:dogId', createErrorResponse(404, 'not_found'));

  await renderRoute('/dogs/deleted');

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});
