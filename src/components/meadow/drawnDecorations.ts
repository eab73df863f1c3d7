import { hasDecorationArtwork, type DecorationName } from '@/components/illustrations';
import type { MeadowDecoration } from '@/network/generated';

export type DrawnDecoration = MeadowDecoration & { name: DecorationName };

/** False for a decoration that was added to the server after this version of the app. */
export function isDrawnDecoration(decoration: MeadowDecoration): decoration is DrawnDecoration {
  return hasDecorationArtwork(decoration.name);
}
