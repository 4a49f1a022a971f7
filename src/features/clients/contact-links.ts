import type { Client } from '@/api/schema';

/** "+49 (0) 561 12 34" is dialled without the zero, which is only for calls from within the country. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Encoded, so that an address cannot add a subject or further recipients. */
export function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Empty for a client without an address. */
export function getClientAddress(
  { street, postcode, town }: Pick<Client, 'street' | 'postcode' | 'town'>,
  lineSeparator = ', ',
): string {
  return [street, [postcode, town].filter(Boolean).join(' ')].filter(Boolean).join(lineSeparator);
}
