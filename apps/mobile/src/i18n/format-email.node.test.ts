import { formatEmail } from './format-email';

it.each([
  ['maya@example.com', ['maya', '@example.com']],
  ['ada.k_novak+work@mail.example.org', ['ada', '.k', '_novak', '+work', '@mail', '.example.org']],
  ['maya@northlightstudio.example', ['maya', '@northlightstudio', '.example']],
])('lets %s wrap between %j', (email, expectedParts) => {
  expect(formatEmail(email).split('\u200B')).toEqual(expectedParts);
});
