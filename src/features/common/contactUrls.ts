/** Drops typed separators, which a `tel:` URL does not allow. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Encodes `email`, so that a `?` or `&` in it cannot add a header. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
