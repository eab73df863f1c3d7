import { z } from 'zod';

import { createOptionalNumberField, createNumberField } from './fields';

const weightSchema = createNumberField(z.number().min(0.1).max(120));

test('createNumberField reads a decimal comma', () => {
  expect(weightSchema.parse('8,2')).toBe(8.2);
});

test.each([
  ['', 'Please fill this in.'],
  ['heavy', 'Enter a number.'],
  ['0', 'Enter 0.1 or more.'],
  ['121', 'Enter 120 or less.'],
])('createNumberField refuses %j with "%s"', (text, expectedMessage) => {
  expect(weightSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});

test('createOptionalNumberField reads a blank field as null', () => {
  expect(createOptionalNumberField().parse(' ')).toBeNull();
});
