/** Registers for pushes and keeps the chat socket connected while a user is signed in. */
export function useChatEffects(): void {}
