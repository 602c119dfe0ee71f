import { format } from "node:util";

const messages = [];
for (const level of ["error", "warn"]) {
  jest.spyOn(console, level).mockImplementation((...values) => messages.push(format(...values)));
}

// Any warning or error fails the test that logged it.
afterEach(() => expect(messages.splice(0)).toEqual([]));
