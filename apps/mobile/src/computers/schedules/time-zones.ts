import { rawTimeZones } from '@vvo/tzdb';
import { normalizeSearchText } from '@wardroom/contracts/common';
import { SystemZone } from 'luxon';
import { joinDetails } from '../format';

interface TimeZoneOption {
  name: string;
  description: string;
}

export function getPhoneTimeZone(): string {
  return SystemZone.instance.name;
}

/** `New York` for `America/New_York`. */
export function formatTimeZone(name: string): string {
  return name.replace(/.*\//, '').replace(/_/g, ' ');
}

/** Matches cities, countries and names such as `Pacific Time`. `pinnedNames` sort first. */
export function searchTimeZones(searchText: string, pinnedNames: string[]): TimeZoneOption[] {
  const term = normalizeSearchText(searchText);
  const names = new Set([...pinnedNames, 'UTC', ...rawTimeZones.map(({ name }) => name)]);
  const options = [...names].flatMap(name => {
    const zone = rawTimeZones.find(({ group }) => group.includes(name));
    const description = joinDetails(zone?.countryName, zone?.alternativeName);
    const keywords = [
      name,
      description,
      zone?.abbreviation,
      zone?.mainCities,
      zone?.group.map(formatTimeZone),
    ];
    return normalizeSearchText(keywords.join()).includes(term) ? { name, description } : [];
  });
  const isNameMatch = ({ name }: TimeZoneOption): boolean =>
    normalizeSearchText(formatTimeZone(name)).includes(term);
  return [...options.filter(isNameMatch), ...options.filter(option => !isNameMatch(option))];
}
