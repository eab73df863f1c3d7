export type IdempotencyHeaders = { 'Idempotency-Key': string };

export function createIdempotencyHeaders(idempotencyKey: string): IdempotencyHeaders {
  return { 'Idempotency-Key': idempotencyKey };
}
