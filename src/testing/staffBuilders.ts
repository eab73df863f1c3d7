import type {
  BoardBooking,
  CustomerDetail,
  PriceList,
  StaffBoard,
  VenueResponse,
} from '@/network/generated';

import { buildDogSummary } from './builders';

/** Bori's confirmed daycare on Monday 1 March 2027. */
export function buildBoardBooking(overrides: Partial<BoardBooking> = {}): BoardBooking {
  return {
    id: 'booking-1',
    groupId: null,
    userId: 'customer-1',
    dog: buildDogSummary(),
    service: 'daycare',
    status: 'confirmed',
    startAt: '2027-03-01T09:00:00+09:00',
    endAt: '2027-03-01T18:00:00+09:00',
    unitCount: 1,
    estimateKrw: 30000,
    note: '',
    vaccinationFlags: [],
    nextDoseTime: null,
    hasAllergies: false,
    hasMedia: false,
    hasCareLog: false,
    ...overrides,
  };
}

export function buildBoard(overrides: Partial<StaffBoard> = {}): StaffBoard {
  return {
    date: '2027-03-01',
    occupancy: [{ service: 'daycare', dogCount: 18, capacity: 25 }],
    items: [],
    requests: [],
    requestCount: 0,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<CustomerDetail> = {}): CustomerDetail {
  return {
    id: 'customer-1',
    displayName: 'Junghee',
    phone: { number: '+821020007788', displayNumber: '010-2000-7788' },
    email: null,
    hasLogin: false,
    createdAt: '2027-01-01T00:00:00Z',
    dogs: [buildDogSummary()],
    sharedDogs: [],
    upcomingBookings: [],
    notes: [],
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<VenueResponse> = {}): VenueResponse {
  return {
    hours: {
      weekday: { opensAt: '08:00', closesAt: '22:00' },
      weekend: { opensAt: '10:00', closesAt: '22:00' },
    },
    playroomHours: {
      weekday: { opensAt: '09:00', closesAt: '21:30' },
      weekend: { opensAt: '10:00', closesAt: '21:30' },
    },
    contacts: { generalPhone: null, groomingPhone: null },
    socialHandle: null,
    address: null,
    businessRegistrationNumber: null,
    openStatus: { isOpen: true, changesAt: '2027-03-01T22:00:00+09:00' },
    specialDates: [],
    ...overrides,
  };
}

export function buildHotelPriceList(): PriceList {
  const rule = {
    service: 'hotel',
    unit: 'night',
    breedSurchargeKrw: 0,
    breedGroupId: null,
  } as const;
  return {
    rules: [{ ...rule, sizeClass: 'M', baseKrw: 50000 }],
    breedGroups: [],
    businessRegistrationNumber: null,
  };
}
