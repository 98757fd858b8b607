import { DateTime } from 'luxon';

const DATE_CANDIDATE =
  /\b\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b|\b\d{1,2}[ -][a-z]{3,9}[ ,.-]+\d{4}\b|\b[a-z]{3,9}\.? \d{1,2},? \d{4}\b/gi;

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy'];
const DAY_FIRST_FORMATS = ['d M yyyy', 'd M yy'];
const MONTH_FIRST_FORMATS = ['M d yyyy', 'M d yy'];

/** Returns the first date in `text` as `YYYY-MM-DD`. `isMonthFirst` decides a date like 03/04/2026. */
export function extractDate(text: string, isMonthFirst: boolean): string | null {
  const formats = isMonthFirst
    ? [...UNAMBIGUOUS_FORMATS, ...MONTH_FIRST_FORMATS, ...DAY_FIRST_FORMATS]
    : [...UNAMBIGUOUS_FORMATS, ...DAY_FIRST_FORMATS, ...MONTH_FIRST_FORMATS];
  const dates = (text.match(DATE_CANDIDATE) ?? [])
    .map(candidate => candidate.replace(/\W+/g, ' '))
    .flatMap(words => formats.map(format => DateTime.fromFormat(words, format, { locale: 'en' })));
  return dates.find(date => date.isValid)?.toISODate() ?? null;
}
