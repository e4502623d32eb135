import { z } from "zod";

import { generateTimeOrderedId } from "../../services/ids";

beforeEach(() => jest.useFakeTimers({ now: 0x01a2_b3c4_d5e6 }));
afterEach(() => jest.useRealTimers());

test("is a version 7 UUID that starts with the time", () => {
  expect(z.uuidv7().parse(generateTimeOrderedId())).toMatch(/^01a2b3c4-d5e6-/);
});

test("differs within one millisecond", () => {
  expect(generateTimeOrderedId()).not.toBe(generateTimeOrderedId());
});
