import type {
  Breed,
  DiaryEntryResponse,
  DogResponse,
  DoseRecordResponse,
  ReminderResponse,
} from '@/network/generated';

export function buildDog(overrides: Partial<DogResponse> = {}): DogResponse {
  return {
    id: 'dog-1',
    name: 'Bori',
    breed: 'maltese',
    weightKg: 8.2,
    sizeClass: 'M',
    birthDate: null,
    sex: 'female',
    neutered: true,
    photo: null,
    photoUrl: null,
    appearance: { coat: 'apricot', ears: 'drop' },
    allowsVisitorPosts: false,
    role: 'owner',
    canEdit: true,
    ...overrides,
  };
}

export function buildBreed(): Breed {
  return {
    code: 'maltese',
    names: { ko: '말티즈', en: 'Maltese', ja: 'マルチーズ', zh: '马尔济斯犬' },
    aliases: ['몰티즈'],
    appearance: { coat: 'white', ears: 'drop' },
  };
}

export function buildDiaryEntry(overrides: Partial<DiaryEntryResponse> = {}): DiaryEntryResponse {
  return {
    id: 'entry-1',
    dogId: 'dog-1',
    sequenceNumber: 1,
    type: 'weight',
    date: '2027-03-01',
    title: '',
    memo: '',
    valueKg: (overrides.type ?? 'weight') === 'weight' ? 8.2 : null,
    repeatsYearly: false,
    vaccine: null,
    clinic: null,
    nextDueDate: null,
    ...overrides,
  };
}

/** One weight a day for five years up to 1 March 2027, latest first. */
export function buildFiveYearsOfWeights(): DiaryEntryResponse[] {
  return Array.from({ length: 1826 }, (_, index) =>
    buildDiaryEntry({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      date: new Date(Date.UTC(2027, 2, 1 - index)).toISOString().slice(0, 10),
      valueKg: (80 + (index % 9)) / 10,
    }),
  );
}

export function buildReminder(overrides: Partial<ReminderResponse> = {}): ReminderResponse {
  return {
    id: 'reminder-1',
    dogId: 'dog-1',
    kind: 'medicine',
    label: 'Ear drops',
    times: ['16:00'],
    days: [1, 2, 3, 4, 5, 6, 7],
    endDate: null,
    enabled: true,
    ...overrides,
  };
}

export function buildDoseRecord(overrides: Partial<DoseRecordResponse> = {}): DoseRecordResponse {
  return {
    id: 'record-1',
    scheduleId: 'reminder-1',
    date: '2027-03-01',
    time: '16:00',
    label: 'Ear drops',
    bookingId: null,
    givenByName: 'Minjun',
    givenAt: '2027-03-01T16:04:00+09:00',
    canUndo: false,
    ...overrides,
  };
}
