import { parseAddresses } from './parse-addresses';

it.each([
  'kai@example.com, zoe@example.com',
  'kai@example.com;zoe@example.com;',
  ' Kai@Example.com\r\n\r\nzoe@example.com\n',
  'kai@example.com zoe@example.com.',
  'Kai Moreno <kai@example.com>, Zoë Laurent <zoe@example.com>',
  'kai@example.com, Laurent, Zoë <zoe@example.com>',
  'Moreno, Kai <kai@example.com>; "Laurent; Zoë @ home" <zoe@example.com>',
  'Kai Moreno\tkai@example.com\nZoë Laurent\tmailto:zoe@example.com',
  'kai@example.com <KAI@example.com>, zoe@example.com, kai@example.com',
])('finds both addresses in %j', text => {
  expect(parseAddresses(text)).toEqual([
    { email: 'kai@example.com', isValid: true },
    { email: 'zoe@example.com', isValid: true },
  ]);
});

it('keeps the entries that are not addresses', () => {
  expect(parseAddresses('kai@example, Zoë Laurent')).toEqual([
    { email: 'kai@example', isValid: false },
    { email: 'Zoë Laurent', isValid: false },
  ]);
});
