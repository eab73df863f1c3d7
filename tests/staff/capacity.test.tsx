import { waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, pressButton, renderRoute } from '@/testing';

const CAPACITY = { playroom: 12, daycare: 25, hotel: 10, grooming: 1, groomingDurationMin: 120 };

test('the capacity editor saves a raised hotel capacity with the other values', async () => {
  mockApi('GET /venue/capacity', CAPACITY);
  const requests = mockApi('PUT /venue/capacity', CAPACITY);
  await renderRoute('/staff/capacity', { user: buildUser({ role: 'staff' }) });

  await pressButton('Increase Dogs a night');
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body).toEqual({ ...CAPACITY, hotel: 11 }));
});
