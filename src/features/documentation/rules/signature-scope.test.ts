import type { SignedValues } from '@/api/schema';

import cases from '../../../../server/testdata/rules/signature-voiding.json';
import { matchesInScope } from './signature-scope';

describe('matchesInScope', () => {
  it.each(cases)('matches the server for $name', ({ signed, change, voidsAttendance, voidsContent }) => {
    const [before, after] = [signed, { ...signed, ...change }] as [SignedValues, SignedValues];

    expect(matchesInScope(before, after, 'attendance')).toBe(!voidsAttendance);
    expect(matchesInScope(before, after, 'content')).toBe(!voidsContent);
  });
});
