import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CheckInCareSummary } from '@/components/care/CheckInCareSummary';
import { StayMedicineSection } from '@/components/care/StayMedicineSection';
import type { BookingCareResponse, CareSheetResponse, StayDose } from '@/network/generated';
import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
  renderWithProviders,
} from '@/testing';
import { buildDog, buildDoseRecord } from '@/testing/diaryBuilders';

const CARE_SHEET: CareSheetResponse = {
  contactPhone: null,
  feeding: '',
  allergies: 'Chicken',
  temperament: '',
  vetName: '',
  vetPhone: null,
};
const MEDICINE = {
  scheduleId: 'reminder-1',
  label: 'Ear drops',
  instructions: '',
  times: ['16:00'],
  days: [1, 3],
  endDate: null,
};
const CARE: BookingCareResponse = {
  dogId: 'dog-1',
  careSheet: CARE_SHEET,
  vaccinationFlags: [{ vaccine: 'rabies', problem: 'lapses', dueDate: '2027-03-03' }],
  medicines: [],
  suggestedMedicines: [MEDICINE],
  dueDoses: [],
  earlierDoses: [],
  isActive: true,
  canEdit: true,
};
const DOSE: StayDose = {
  bookingId: 'booking-1',
  dog: { ...buildDog(), isVirtual: false },
  scheduleId: 'reminder-1',
  label: 'Ear drops',
  instructions: '',
  date: '2027-03-01',
  time: '16:00',
  isCheckedIn: true,
  record: null,
};

beforeEach(() => {
  mockApi('GET /dogs/:dogId', buildDog());
  mockApi('GET /dogs/:dogId/care-sheet', CARE_SHEET);
});

test('an invalid phone number on the care sheet is reported under its field', async () => {
  const fields = { contactPhone: { code: 'invalid_phone_number' } };
  mockApi('PUT /dogs/:dogId/care-sheet', createErrorResponse(422, 'invalid_input', { fields }));
  await renderRoute('/dogs/dog-1/care-sheet');

  fireEvent.changeText(await screen.findByLabelText('Contact phone'), '12');
  await pressButton('Save');

  expect(await screen.findByText(/^Check the number/)).toBeOnTheScreen();
});

test('a family member reads the care sheet without a form', async () => {
  mockApi('GET /dogs/:dogId', buildDog({ role: 'family', canEdit: false }));

  await renderRoute('/dogs/dog-1/care-sheet');

  expect(await screen.findByText('Chicken')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the check-in summary flags a vaccination that lapses during the stay', async () => {
  mockApi('GET /bookings/:bookingId/care', CARE);

  renderWithProviders(<CheckInCareSummary bookingId="booking-1" />);

  expect(await screen.findByText(/^Rabies vaccination lapses on 3 Mar/)).toBeOnTheScreen();
});

test('a suggested medicine is saved with the schedule of its reminder', async () => {
  const requests = mockApi('PUT /bookings/:bookingId/medicines', CARE);
  renderWithProviders(<StayMedicineSection bookingId="booking-1" care={CARE} />);

  await pressButton(/Ear drops/);
  await pressButton('Save');

  await waitFor(() => expect(requests[0].body).toEqual({ items: [MEDICINE] }));
});

test('recording a dose at the venue shows who gave it', async () => {
  const requests = mockApi('POST /bookings/:bookingId/doses', buildDoseRecord());
  mockApi('GET /staff/doses', () =>
    createPage([{ ...DOSE, record: requests.length > 0 ? buildDoseRecord() : null }]),
  );
  await renderRoute('/staff/doses', { user: buildUser({ role: 'staff' }) });

  await pressButton('Mark given: Bori · Ear drops, 16:00');

  expect(await screen.findByText('Given by Minjun at 16:04')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ scheduleId: 'reminder-1', date: '2027-03-01', time: '16:00' });
});
