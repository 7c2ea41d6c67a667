import { format } from 'node:util';

const messages = [];
let consoleSpy;

beforeEach(() => {
  consoleSpy = jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => messages.push(format(...values)));
});

afterEach(() => {
  consoleSpy.mockRestore();
  expect(takeConsoleErrors()).toEqual([]);
});

/** Returns and clears the console.error messages so far. A message that remains fails the test. */
export function takeConsoleErrors() {
  return messages.splice(0);
}
