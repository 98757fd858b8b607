import { DateTime } from 'luxon';

const DATE_CANDIDATE =
  /\b\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b|\b\d{1,2}[ -][a-z]{3,9}([ ,.-]+\d{4}|-\d{2})\b|\b[a-z]{3,9}\.? \d{1,2},? \d{4}\b/gi;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/gi;
/** From such a label to the end of its line, a date is not that of the purchase. */
const DEADLINE = /\b(due|expires?|until|return by)\b.*/gi;

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMM yyyy', 'd MMM yy', 'MMM d yyyy'];
const DAY_FIRST_FORMATS = ['d M yyyy', 'd M yy'];
const MONTH_FIRST_FORMATS = ['M d yyyy', 'M d yy'];

/** Separates the parts with spaces, and shortens a month's name to three letters. */
function normalizeCandidate(candidate: string): string {
  return candidate.replace(/\W+/g, ' ').replace(/([a-z]{3})[a-z]+/i, '$1');
}

/** Returns the first date in `text` as `YYYY-MM-DD`. `isMonthFirst` decides a date like 03/04/2026. */
export function extractDate(text: string, isMonthFirst: boolean): string | null {
  const formats = isMonthFirst
    ? [...UNAMBIGUOUS_FORMATS, ...MONTH_FIRST_FORMATS, ...DAY_FIRST_FORMATS]
    : [...UNAMBIGUOUS_FORMATS, ...DAY_FIRST_FORMATS, ...MONTH_FIRST_FORMATS];
  const candidates = text.replace(DEADLINE, '').replace(ORDINAL_SUFFIX, '').match(DATE_CANDIDATE);
  const dates = (candidates ?? [])
    .map(normalizeCandidate)
    .flatMap(words => formats.map(format => DateTime.fromFormat(words, format, { locale: 'en' })));
  return dates.find(date => date.isValid)?.toISODate() ?? null;
}
