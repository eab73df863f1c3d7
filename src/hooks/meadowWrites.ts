import type { WriteDefinition } from '@/services/writeQueue';

export const meadowWriteDefinitions: WriteDefinition[] = [];
