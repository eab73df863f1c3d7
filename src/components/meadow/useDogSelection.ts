import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { MeadowDog } from '@/network/generated';

/** Tracks the dog in the scene and the editor sheet. `?virtual=1` asks for the virtual dog. */
export function useDogSelection(dogs: MeadowDog[]) {
  const router = useRouter();
  const isVirtualDogRequested = useLocalSearchParams<{ virtual?: string }>().virtual === '1';
  const [selectedId, setSelectedId] = useState<string>();
  /** An editor without a dog creates the virtual dog. */
  const [editor, setEditor] = useState<{ dog?: MeadowDog } | null>(null);

  const virtualDog = dogs.find(({ isVirtual }) => isVirtual);
  const requestedId = isVirtualDogRequested ? virtualDog?.id : selectedId;
  const dog = dogs.find(({ id }) => id === requestedId) ?? dogs[0];

  function clearRequest(): void {
    if (isVirtualDogRequested) router.setParams({ virtual: undefined });
  }

  return {
    dog,
    virtualDog,
    editor: isVirtualDogRequested && !virtualDog ? { dog: undefined } : editor,
    select(dogId: string) {
      clearRequest();
      setSelectedId(dogId);
    },
    openEditor: () => setEditor({ dog }),
    openCreator: () => setEditor({}),
    closeEditor() {
      clearRequest();
      setEditor(null);
    },
  };
}

export type DogSelection = ReturnType<typeof useDogSelection>;
