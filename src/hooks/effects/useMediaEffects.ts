/** Runs the upload queue while a user is signed in. */
export function useMediaEffects(): void {}
