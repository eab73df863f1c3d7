import { z } from 'zod';

import type {
  Service,
  SpecialDateRequest,
  SpecialDateResponse,
  TimeRangeResponse,
  VenueResponse,
} from '@/network/generated';

import { createNumberField } from './fields';
import { amountKrwSchema } from './pricing';

const createOptionalTextField = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || null);

const timeRangeSchema = z.object({ opensAt: z.string(), closesAt: z.string() });
const weeklyHoursSchema = z.object({ weekday: timeRangeSchema, weekend: timeRangeSchema });

export const venueSchema = z.object({
  hours: weeklyHoursSchema,
  playroomHours: weeklyHoursSchema,
  contacts: z.object({
    generalPhone: createOptionalTextField(40),
    groomingPhone: createOptionalTextField(40),
  }),
  socialHandle: createOptionalTextField(200),
  address: createOptionalTextField(200),
  businessRegistrationNumber: createOptionalTextField(40),
});

export function toVenueFormValues(venue: VenueResponse): z.input<typeof venueSchema> {
  return {
    hours: venue.hours,
    playroomHours: venue.playroomHours,
    contacts: {
      generalPhone: venue.contacts.generalPhone?.displayNumber ?? '',
      groomingPhone: venue.contacts.groomingPhone?.displayNumber ?? '',
    },
    socialHandle: venue.socialHandle ? `@${venue.socialHandle}` : '',
    address: venue.address ?? '',
    businessRegistrationNumber: venue.businessRegistrationNumber ?? '',
  };
}

const servicesSchema = z.array(z.custom<Service>());
const specialDateBaseSchema = z.object({
  date: z.string().min(1),
  name: z.string().trim().max(40),
  hasHours: z.boolean(),
  hours: timeRangeSchema,
  closedServices: servicesSchema,
  acceptsVouchers: z.boolean(),
});

export const specialDateSchema = z
  .discriminatedUnion('hasPeak', [
    specialDateBaseSchema.extend({
      hasPeak: z.literal(true),
      peakSurchargeKrw: createNumberField(amountKrwSchema.min(1)),
      peakServices: servicesSchema.min(1),
    }),
    specialDateBaseSchema.extend({
      hasPeak: z.literal(false),
      peakSurchargeKrw: z.string().transform(() => 0),
      peakServices: servicesSchema.transform(() => []),
    }),
  ])
  .transform(({ hasHours, hasPeak: _hasPeak, hours, ...values }): SpecialDateRequest => ({
    ...values,
    hours: hasHours ? hours : null,
  }));

export type SpecialDateFormValues = z.input<typeof specialDateSchema>;

export function toSpecialDateFormValues(
  specialDate: SpecialDateResponse | undefined,
  regularHours: TimeRangeResponse,
  formatNumber: (value: number) => string,
): SpecialDateFormValues {
  const peakSurchargeKrw = specialDate?.peakSurchargeKrw ?? 0;
  const hasPeak = peakSurchargeKrw > 0;
  return {
    date: specialDate?.date ?? '',
    name: specialDate?.name ?? '',
    hasHours: Boolean(specialDate?.hours),
    hours: specialDate?.hours ?? regularHours,
    closedServices: specialDate?.closedServices ?? [],
    acceptsVouchers: specialDate?.acceptsVouchers ?? true,
    hasPeak,
    peakSurchargeKrw: hasPeak ? formatNumber(peakSurchargeKrw) : '',
    peakServices: specialDate?.peakServices.length ? specialDate.peakServices : ['hotel'],
  };
}

export const announcementSchema = z.object({
  title: z.string().trim().min(1).max(60),
  body: z.string().trim().max(1000),
  isPinned: z.boolean(),
});
