import {
  Column,
  IconButton,
  Row,
  SegmentedControl,
  SelectField,
  spacing,
  Text,
} from '@wardroom/design';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCalendarDate } from '../format';
import { FieldPair } from '../review/fields/FieldPair';
import {
  formatPeriod,
  getPeriod,
  PERIOD_UNITS,
  type ExportPeriod,
  type PeriodUnit,
} from './export-period';

export type RangeBound = 'from' | 'to';

interface PeriodPickerProps {
  period: ExportPeriod;
  today: string;
  /** What the period holds. */
  summary: string;
  onChange: (period: ExportPeriod) => void;
  onPressDate: (bound: RangeBound) => void;
}

const DATE_FIELD_MIN_WIDTH = 150;

export function PeriodPicker({
  period,
  today,
  summary,
  onChange,
  onPressDate,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { unit, from, to } = period;

  function selectUnit(newUnit: PeriodUnit): void {
    const lastDate = to < today ? to : today;
    onChange(
      newUnit === 'dates' ? { unit: newUnit, from, to: lastDate } : getPeriod(newUnit, lastDate),
    );
  }

  function renderDateField(bound: RangeBound): ReactElement {
    return (
      <SelectField
        label={t(`receipts.export.${bound}`)}
        placeholder={t('receipts.review.choose')}
        icon={Calendar}
        value={formatCalendarDate(period[bound], 'date')}
        onPress={() => onPressDate(bound)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({ value, label: t(`receipts.export.units.${value}`) }))}
        value={unit}
        onChange={selectUnit}
      />
      <Column gap={unit === 'dates' ? 'sm' : undefined}>
        {unit === 'dates' ? (
          <FieldPair minFieldWidth={DATE_FIELD_MIN_WIDTH}>
            {renderDateField('from')}
            {renderDateField('to')}
          </FieldPair>
        ) : (
          <Row style={styles.stepper}>
            <IconButton
              icon={ChevronLeft}
              label={t('receipts.export.earlier')}
              onPress={() => onChange(getPeriod(unit, from, -1))}
            />
            <Column isFlexible>
              <Text variant="heading" align="center">
                {formatPeriod(unit, period)}
              </Text>
            </Column>
            <IconButton
              icon={ChevronRight}
              label={t('receipts.export.later')}
              isDisabled={to >= today}
              onPress={() => onChange(getPeriod(unit, from, 1))}
            />
          </Row>
        )}
        <Text aria-live="polite" variant="caption" color="muted" align="center">
          {summary}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -spacing.sm },
});
