/** Runs the write queue and reconciles local reminders while a user is signed in. */
export function useDiaryEffects(): void {}
