import { resolveMime, shortenFileName } from './file-name';

it('keeps the end of a long name', () => {
  const name = 'Northlight Studio master services agreement 2027 signed v12.pdf';

  expect(shortenFileName(name)).toBe('Northlight Studio ma…27 signed v12.pdf');
});

it.each([
  ['Budget.CSV', 'application/octet-stream', 'text/csv'],
  ['notes.txt', 'application/octet-stream', 'text/plain'],
  ['Budget.xls', 'application/x-cfb', 'application/vnd.ms-excel'],
  ['Plan.pages', 'application/zip', 'application/vnd.apple.pages'],
  ['Makefile', 'application/octet-stream', 'application/octet-stream'],
  ['invoice.txt', 'application/pdf', 'application/pdf'],
])('resolves %s, stored as %s, to %s', (name, mime, expectedMime) => {
  expect(resolveMime({ name, mime })).toBe(expectedMime);
});
