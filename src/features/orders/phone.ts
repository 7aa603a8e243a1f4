const TURKISH_PHONE = /^(?:\+?90|0)?([2-58]\d{2})(\d{3})(\d{2})(\d{2})$/;

/** Groups a stored Turkish number as "0532 123 45 67", and returns any other unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(TURKISH_PHONE, '0$1 $2 $3 $4');
}
