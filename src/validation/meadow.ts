import { z } from 'zod';

const MAX_NAME_LENGTH = 20;

export const virtualDogNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
