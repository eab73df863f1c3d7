/** The seeded accounts. Each one's identifier is `<name>@example.com`. */
export const TEST_LOGINS = ['guardian', 'family', 'player', 'staff', 'admin'] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];

export interface OutboxMessage {
  channel: 'sms' | 'email' | 'push';
  recipient: string;
  text: string;
}

export function getLoginIdentifier(login: TestLogin): string {
  return `${login}@example.com`;
}

/** Returns the code in the latest message to `identifier`. */
export function findSignInCode(messages: OutboxMessage[], identifier: string): string {
  const message = messages.findLast(({ recipient }) => recipient === identifier);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The outbox has no code for identifier ${identifier}`);
  return code;
}
