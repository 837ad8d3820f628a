/// <reference path="./punycode.d.ts" />
import punycode from 'punycode.js';

// The last label is ASCII or has none, so that text typed after an address does not extend it.
const DOMAIN_PATTERN =
  /@((?:[\p{L}\p{M}\p{N}-]+[.。])+(?:[a-z\d-]+|(?:(?![a-z])[\p{L}\p{M}])+))$/u;

/** Gives a lower-case address the ASCII form of its domain, in which it is stored and compared. */
export function encodeEmailDomain(email: string): string {
  return email.replace(
    DOMAIN_PATTERN,
    (_match, domain: string) => `@${punycode.toASCII(domain)}`,
  );
}

/** A stored address as its owner writes it. */
export function formatEmail(email: string): string {
  try {
    const decoded = punycode.toUnicode(email);
    return encodeEmailDomain(decoded) === email ? decoded : email;
  } catch {
    // A label may start with `xn--` and yet not be Punycode.
    return email;
  }
}
