import { ListRow, SearchField, Sheet, spacing, Text } from '@wardroom/design';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { VirtualList } from '../../shell/VirtualList';
import { formatTimeZone, getPhoneTimeZone, searchTimeZones } from './time-zones';

interface TimeZoneProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** A fixed height keeps the sheet still while the results change. */
const SCREEN_HEIGHT_FRACTION = 0.5;

export function TimeZoneRow({ timeZone, onChange }: TimeZoneProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedules.timeZone');

  function selectTimeZone(name: string): void {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Globe}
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
        <TimeZoneList timeZone={timeZone} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}

function TimeZoneList({ timeZone, onChange }: TimeZoneProps): ReactElement {
  const { t } = useTranslation();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('schedules.searchTimeZones')}
        clearLabel={t('common.clearSearch')}
      />
      <View style={{ height }}>
        <VirtualList
          data={searchTimeZones(searchText, [timeZone, getPhoneTimeZone()])}
          keyExtractor={({ name }) => name}
          renderItem={({ item: { name, description } }) => (
            <ListRow
              role="radio"
              aria-checked={name === timeZone}
              title={formatTimeZone(name)}
              subtitle={description}
              hasCheckmark={name === timeZone}
              onPress={() => onChange(name)}
            />
          )}
          ListEmptyComponent={
            <Text color="muted" align="center" style={styles.noMatches}>
              {t('schedules.noTimeZones')}
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          nestedScrollEnabled
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ noMatches: { paddingTop: spacing.xl } });
