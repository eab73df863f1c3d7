import type { WriteDefinition } from '@/services/writeQueue';

import { meadowWriteDefinition } from './meadow';

export const meadowWriteDefinitions: WriteDefinition[] = [meadowWriteDefinition];
