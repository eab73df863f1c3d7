import type { Service } from '@/network/generated';

export const SERVICES = ['playroom', 'daycare', 'hotel', 'grooming'] as const satisfies Service[];
