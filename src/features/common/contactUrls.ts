import { normalizePhone } from './phoneNumber';

export function buildPhoneUrl(phone: string): string {
  return `tel:${normalizePhone(phone)}`;
}

/** Encodes `email`, so that a `?` or `&` in it cannot add a header. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
