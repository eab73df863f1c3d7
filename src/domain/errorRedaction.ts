const STACK_FRAME = /^\s+at .+(:\d+:\d+|\(native\))\)?$/;

/** Copies the type and stack frames of `error`. Its message is dropped: it can quote user data. */
export function redactError(error: unknown): Error {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}
