import { staffMemberSchema } from './staff';

test.each(['010-1234-5678', '＋８１ ９０ １２３４ ５６７８', 'hana@example.org'])(
  'staffMemberSchema accepts the identifier %s',
  (identifier) => {
    expect(staffMemberSchema.parse({ identifier })).toEqual({ identifier });
  },
);
