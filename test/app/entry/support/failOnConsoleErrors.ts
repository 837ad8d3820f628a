import { format } from 'node:util';

// Replies of the real server arrive whenever they do.
const ACT_WARNING = /act\(\.\.\.\)/;

export function failOnConsoleErrors() {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    const messages = consoleError.mock.calls.map(call => format(...call));
    consoleError.mockRestore();
    expect(messages.filter(text => !ACT_WARNING.test(text))).toEqual([]);
  });
}
