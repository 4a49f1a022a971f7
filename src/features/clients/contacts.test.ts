import { createI18n } from '@/i18n/i18n';

import fieldCases from '../../../server/testdata/rules/contact-fields.json';
import { createContactSchema } from './contact-form';
import { getClientAddress, getMailUrl, getPhoneUrl } from './contact-links';

const schema = createContactSchema(createI18n('en').t);
const validValues = { name: 'Selin', relation: '', phone: '', email: '' };

describe('createContactSchema', () => {
  it.each(fieldCases)('$field "$value": $isValid', ({ field, value, isValid }) => {
    expect(schema.safeParse({ ...validValues, [field]: value }).success).toBe(isValid);
  });

  it('accepts a number copied from the address book', () => {
    const phone = '\u202a+49\u00a0561 123\u2011456\u202c';

    expect(schema.parse({ ...validValues, phone }).phone).toBe('+49 561 123-456');
  });
});

describe('contact links', () => {
  it.each([
    ['(0561) 12 34-56', 'tel:0561123456'],
    ['+49 (0) 561/123456', 'tel:+49561123456'],
  ])('dials %s', (phone, expected) => {
    expect(getPhoneUrl(phone)).toBe(expected);
  });

  it('keeps a mail address from adding recipients', () => {
    expect(getMailUrl('selin?cc=x@example.org')).toBe('mailto:selin%3Fcc%3Dx@example.org');
  });

  it('omits the missing parts of an address', () => {
    expect(getClientAddress({ town: 'Kassel' })).toBe('Kassel');
  });
});
