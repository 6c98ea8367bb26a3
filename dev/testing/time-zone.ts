import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process.env`, and only the real `TZ` moves `Date`.
const { env }: NodeJS.Process = runInThisContext("process");

/** Runs the tests of the enclosing `describe` in `timeZone`, an IANA name. */
export const runInTimeZone = (timeZone: string): void => {
  const previousTimeZone = env.TZ;

  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  });
};
