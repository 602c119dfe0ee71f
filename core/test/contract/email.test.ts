import fc from "fast-check";
import { expect, test } from "vitest";

import { emailSchema, formatEmail } from "../../src/contract/email.ts";

test.each([
  ["x@bücher.example", "x@xn--bcher-kva.example"],
  ["X@BU\u0308CHER.example", "x@xn--bcher-kva.example"],
  ["x@xn--bcher-kva.example", "x@xn--bcher-kva.example"],
  ["x@メール.example", "x@xn--4dkua4c.example"],
  ["ｊｉｒｏ＠ｅｘａｍｐｌｅ。ｃｏｍ", "jiro@example.com"],
  ["ｊｉｒｏ。ｓａｔｏ＠ｍｙーｍａｉｌ｡ｅｘａｍｐｌｅ", "jiro.sato@my-mail.example"],
])("%s has the canonical form %s", (typed, canonical) => {
  expect(emailSchema.parse(typed)).toBe(canonical);
});

test.each([
  "a@example.com@other.example",
  "a@example.com、",
  "a@example.com”",
  "じろう@example.com",
  `a@${"語".repeat(300)}.example`,
])("%s is refused", (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test("the canonical form and the displayed form name the same account", () => {
  const label = fc.string({ unit: fc.constantFrom(..."aZüß語ー1"), minLength: 1, maxLength: 8 });
  const property = fc.property(label, (name) => {
    const canonical = emailSchema.parse(`x@${name}a.example`);
    expect(emailSchema.parse(canonical)).toBe(canonical);
    expect(emailSchema.parse(formatEmail(canonical))).toBe(canonical);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ["x@xn--bcher-kva.example", "x@bücher.example"],
  ["x@xn--9.example", "x@xn--9.example"],
])("%s is displayed as %s", (canonical, displayed) => {
  expect(formatEmail(canonical)).toBe(displayed);
});
