/** A feature's part in signing out. It is not called when the session merely expires. */
export interface SignOutHandler {
  /** Counts the writes that signing out would discard; the user is warned about them. */
  countPendingWrites?: () => number;
  /** Removes the user's data from the phone. Runs while the session is still valid. */
  cleanUp: () => Promise<void> | void;
}

const handlers = new Set<SignOutHandler>();

/** Returns a function that unregisters `handler`, for use as an effect's cleanup. */
export function registerSignOutHandler(handler: SignOutHandler): () => void {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

export function countPendingWrites(): number {
  return [...handlers].reduce((total, handler) => total + (handler.countPendingWrites?.() ?? 0), 0);
}

/** Runs every handler. One that fails does not prevent the others, or signing out. */
export async function runSignOutHandlers(): Promise<void> {
  await Promise.allSettled([...handlers].map(async (handler) => handler.cleanUp()));
}
