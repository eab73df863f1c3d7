import type { Breed } from '@/network/generated';

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Ignores case, character width, kana script, spaces and punctuation. */
function buildSearchKey(text: string): string {
  // NFKD also splits Hangul into jamo, so that a syllable still being composed matches.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\-_.・·\u0300-\u036f]/g, '')
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

function listSearchKeys(breed: Breed): string[] {
  return [...Object.values(breed.names), ...breed.aliases].map(buildSearchKey);
}

/** Returns the breeds with a name or spelling that contains `text`, in catalogue order. */
export function searchBreeds(breeds: readonly Breed[], text: string): Breed[] {
  const searchKey = buildSearchKey(text);
  return breeds.filter((breed) => listSearchKeys(breed).some((key) => key.includes(searchKey)));
}

export function isCatalogueName(breeds: readonly Breed[], text: string): boolean {
  const searchKey = buildSearchKey(text);
  return breeds.some((breed) => listSearchKeys(breed).includes(searchKey));
}
