import {
  controlSize,
  createThemedStyles,
  ListRow,
  MAX_COMPACT_FONT_SCALE,
  MIN_REGULAR_WINDOW_WIDTH,
  radius,
  Row,
  spacing,
  SwitchIndicator,
  Text,
  Touchable,
} from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../services/context';
import { COMMAND_APPEARANCES } from '../commands';
import { formatTimeOfDay, formatWeekday, WEEKDAYS } from './weekly-schedule';

interface TimeRowProps {
  action: 'start' | 'stop';
  /** Null turns the switch off. */
  time: string | null;
  onChange: (time: string | null) => void;
}

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export const DEFAULT_TIMES = { start: '08:00', stop: '19:00' };

export function TimeRow({ action, time, onChange }: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { TimePicker } = useServices().capabilities;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [previousTime, setPreviousTime] = useState(DEFAULT_TIMES[action]);
  const { icon, tone } = COMMAND_APPEARANCES[action];
  const hasIcon = useWindowDimensions().width >= MIN_REGULAR_WINDOW_WIDTH;
  const label = t(`schedules.times.${action}.label`);

  function toggleTime(): void {
    if (time !== null) setPreviousTime(time);
    onChange(time === null ? previousTime : null);
  }

  const controls = (
    <Row gap="sm" style={styles.controls}>
      {time !== null && (
        <Touchable
          aria-label={`${label} ${formatTimeOfDay(time)}`}
          hitSlop={6}
          onPress={() => setIsPickerOpen(true)}
          style={styles.time}
        >
          <Text variant="heading" isTabular>
            {formatTimeOfDay(time)}
          </Text>
        </Touchable>
      )}
      <Touchable
        role="switch"
        aria-checked={time !== null}
        aria-label={t(`schedules.times.${action}.switch`)}
        hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
        onPress={toggleTime}
      >
        <SwitchIndicator isOn={time !== null} />
      </Touchable>
    </Row>
  );
  return (
    <>
      <ListRow icon={hasIcon ? icon : undefined} tone={tone} title={label} trailing={controls} />
      <TimePicker
        isOpen={isPickerOpen}
        title={label}
        confirmLabel={t('common.done')}
        time={time ?? previousTime}
        onConfirm={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="space-between" gap="xs" style={styles.weekdays}>
      {WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            hitSlop={6}
            onPress={() =>
              onChange(
                isSelected
                  ? weekdays.filter(day => day !== weekday)
                  : [...weekdays, weekday].sort(),
              )
            }
            style={[styles.weekday, isSelected && styles.selectedWeekday]}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: { marginLeft: 'auto' },
  time: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: 9,
    backgroundColor: colors.surfaceRaised,
  },
  weekdays: { paddingVertical: spacing.md },
  weekday: {
    flex: 1,
    maxWidth: controlSize.touchTarget - 6,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedWeekday: { backgroundColor: colors.accent },
}));
