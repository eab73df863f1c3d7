import type { Meadow, MeadowDecoration, MeadowDog, MeadowRules } from '@/network/generated';

import meterTable from '../../server/tests/meadow/meter_cases.json';

/** A server test asserts that the table's rules are the ones that the server sends. */
export const MEADOW_RULES = meterTable.rules as MeadowRules;

export const MEADOW_TIME = '2027-03-01T00:00:00.000Z';

export function buildMeadowDog(overrides: Partial<MeadowDog> = {}): MeadowDog {
  return {
    id: 'dog-1',
    name: 'Bori',
    appearance: { coat: 'apricot', ears: 'drop' },
    photoUrl: null,
    isVirtual: false,
    isOwner: true,
    hunger: 50,
    joy: 50,
    nextDecayAt: '2027-03-01T00:12:00.000Z',
    latestCareActions: [],
    ...overrides,
  };
}

export function buildDecoration(overrides: Partial<MeadowDecoration> = {}): MeadowDecoration {
  return {
    id: 'ball-1',
    name: 'ball',
    costBones: 10,
    isOwned: false,
    position: null,
    ...overrides,
  };
}

export function buildMeadow(overrides: Partial<Meadow> = {}): Meadow {
  return {
    serverTime: MEADOW_TIME,
    boneBalance: 20,
    dogs: [buildMeadowDog()],
    decorations: [buildDecoration()],
    rules: MEADOW_RULES,
    ...overrides,
  };
}
