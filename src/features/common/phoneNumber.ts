// Pasted numbers also carry direction marks and typographic dashes.
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;

/** Reduces a typed number to what a phone dials: digits, with a `+` before a country code. */
export function normalizePhone(text: string): string {
  const digits = text.replace(SEPARATORS, '');
  const isInternational = /^(\+|00)/.test(digits);
  // The trunk prefix, written as in "+49 (0)171", is not dialled after a country code.
  const dialledDigits = isInternational ? text.replace('(0)', '').replace(SEPARATORS, '') : digits;
  return dialledDigits.replace(/^00/, '+').replace(/^\+?900?(?=\d{10}$)/, '+90');
}
