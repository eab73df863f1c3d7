import type {
  CareAction,
  DecorationPosition,
  DogAppearance,
  Meadow,
  MeadowDecoration,
  MeadowDog,
} from '@/network/generated';

import { applyCareAction } from './meadowCare';

/** A change to the meadow. `performedAt` and `createdAt` are on the server's clock. */
export type MeadowWrite =
  | { kind: 'care'; dogId: string; id: string; action: CareAction; performedAt: string }
  | { kind: 'createDog'; dogId: string; name: string; appearance: DogAppearance; createdAt: string }
  | { kind: 'updateDog'; dogId: string; name?: string; appearance: DogAppearance }
  | { kind: 'purchase'; decorationId: string; position: DecorationPosition }
  | { kind: 'place'; decorationId: string; position: DecorationPosition | null };

type WriteOfKind<Kind> = Extract<MeadowWrite, { kind: Kind }>;

function replaceItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

function applyCare(meadow: Meadow, dog: MeadowDog, write: WriteOfKind<'care'>): Partial<Meadow> {
  const rule = meadow.rules.careActions.find(({ action }) => action === write.action);
  const isApplied = dog.latestCareActions.some(({ id }) => id === write.id);
  if (!rule || isApplied || meadow.boneBalance < rule.costBones) return {};
  return {
    boneBalance: meadow.boneBalance - rule.costBones,
    dogs: replaceItem(meadow.dogs, applyCareAction(dog, rule, write, meadow.rules)),
  };
}

function applyPurchase(
  meadow: Meadow,
  decoration: MeadowDecoration,
  position: DecorationPosition,
): Partial<Meadow> {
  if (decoration.isOwned || meadow.boneBalance < decoration.costBones) return {};
  return {
    boneBalance: meadow.boneBalance - decoration.costBones,
    decorations: replaceItem(meadow.decorations, { ...decoration, isOwned: true, position }),
  };
}

function buildVirtualDog({ rules }: Meadow, write: WriteOfKind<'createDog'>): MeadowDog {
  return {
    id: write.dogId,
    name: write.name,
    appearance: write.appearance,
    photoUrl: null,
    isVirtual: true,
    isOwner: true,
    hunger: rules.initialMeterLevel,
    joy: rules.initialMeterLevel,
    nextDecayAt: new Date(
      Date.parse(write.createdAt) + rules.decayIntervalSec * 1000,
    ).toISOString(),
    latestCareActions: [],
  };
}

function calculateChanges(meadow: Meadow, write: MeadowWrite): Partial<Meadow> {
  if ('decorationId' in write) {
    const decoration = meadow.decorations.find(({ id }) => id === write.decorationId);
    if (!decoration) return {};
    if (write.kind === 'purchase') return applyPurchase(meadow, decoration, write.position);
    const position = decoration.isOwned ? write.position : null;
    return { decorations: replaceItem(meadow.decorations, { ...decoration, position }) };
  }
  if (write.kind === 'createDog') {
    const hasVirtualDog = meadow.dogs.some(({ isVirtual }) => isVirtual);
    return hasVirtualDog ? {} : { dogs: [...meadow.dogs, buildVirtualDog(meadow, write)] };
  }
  const dog = meadow.dogs.find(({ id }) => id === write.dogId);
  if (!dog) return {};
  if (write.kind === 'care') return applyCare(meadow, dog, write);
  const { name = dog.name, appearance } = write;
  return { dogs: replaceItem(meadow.dogs, { ...dog, name, appearance }) };
}

/**
 * Predicts the server's state after `write`. Applying a write twice equals applying it once,
 * because a response can include a write whose acknowledgement has not arrived.
 */
export function applyMeadowWrite<State extends Meadow>(meadow: State, write: MeadowWrite): State {
  return { ...meadow, ...calculateChanges(meadow, write) };
}
