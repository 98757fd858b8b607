import { ListRow, MIN_REGULAR_WINDOW_WIDTH, Sheet, Text } from '@wardroom/design';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SearchableOptions } from '../../shell/SearchableOptions';
import { formatTimeZone, getPhoneTimeZone, searchTimeZones } from './time-zones';

interface TimeZoneProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ timeZone, onChange }: TimeZoneProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasIcon = useWindowDimensions().width >= MIN_REGULAR_WINDOW_WIDTH;
  const label = t('schedules.timeZone');

  function selectTimeZone(name: string): void {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={hasIcon ? Globe : undefined}
        tone="accent"
        title={label}
        trailing={<Text color="muted">{formatTimeZone(timeZone)}</Text>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} label={label}>
        <Text role="heading" variant="title">
          {label}
        </Text>
        <SearchableOptions
          searchLabel={t('schedules.searchTimeZones')}
          noMatchesText={t('schedules.noTimeZones')}
          searchOptions={searchText =>
            searchTimeZones(searchText, [timeZone, getPhoneTimeZone()]).map(
              ({ name, description }) => ({
                value: name,
                title: formatTimeZone(name),
                subtitle: description,
              }),
            )
          }
          selectedValue={timeZone}
          onSelect={selectTimeZone}
        />
      </Sheet>
    </>
  );
}
