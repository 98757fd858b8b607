import {
  canControlComputers,
  findScheduleIssue,
  removeScheduleEndpoint,
  saveScheduleEndpoint,
  scheduleSettingsSchema,
  type ScheduleSettings,
} from '@wardroom/contracts/computers';
import {
  Banner,
  Button,
  Column,
  FooterNote,
  ListGroup,
  ScreenBody,
  ScreenFooter,
  SectionHeader,
  useShowToast,
} from '@wardroom/design';
import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { FormGuard } from '../../shell/FormGuard';
import { NotFoundState } from '../../shell/NotFoundState';
import { useStoredForm } from '../../shell/use-stored-form';
import { StopWarnings } from '../actions/ActionWarnings';
import { useComputerMutation, type ComputerAccess } from '../use-computer';
import { ReadOnlySchedule } from './ReadOnlySchedule';
import { DEFAULT_TIMES, TimeRow, WeekdayPicker } from './ScheduleFields';
import { ScheduleSummary } from './ScheduleSummary';
import { getPhoneTimeZone } from './time-zones';
import { TimeZoneRow } from './TimeZoneRow';

const changesSchema = scheduleSettingsSchema.partial();

function createDefaultSettings(): ScheduleSettings {
  return {
    startTime: DEFAULT_TIMES.start,
    stopTime: DEFAULT_TIMES.stop,
    weekdays: [1, 2, 3, 4, 5],
    timeZone: getPhoneTimeZone(),
  };
}

/**
 * Holds only the user's `changes`, over the live schedule, so that a save never reverts what another
 * admin changed. Turning both times off removes the schedule.
 */
export function ScheduleForm({ access }: { access: ComputerAccess }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { id: computerId, schedule, stopWarnings } = access.computer;
  const form = useForm<Partial<ScheduleSettings>>();
  useStoredForm(form, `schedule:${computerId}`, changesSchema);
  const canEdit = canControlComputers(access.role);
  const changes = canEdit ? form.watch() : {};
  const savedSettings = schedule ?? createDefaultSettings();
  const settings = { ...savedSettings, ...changes };
  const hasChanges = JSON.stringify(settings) !== JSON.stringify(savedSettings);
  const issue = findScheduleIssue(settings);

  const params = { computerId };
  const mutation = useComputerMutation(
    api =>
      issue === 'no_times'
        ? api.request(removeScheduleEndpoint, { params })
        : api.request(saveScheduleEndpoint, { params, body: schedule ? changes : settings }),
    {
      onSuccess: computer =>
        showToast(t(computer.schedule ? 'schedules.saved' : 'schedules.removed')),
    },
  );
  // After a lost response the schedule is already gone, and Remove must still be able to succeed.
  const isRemoval = issue === 'no_times' && (schedule !== null || !mutation.isIdle);

  function getDisabledReason(): string | undefined {
    if (!canEdit) return t('schedules.adminsOnly');
    if (isRemoval) return undefined;
    if (access.link.isViewOnly)
      return t('computers.restrictions.viewOnly', { name: access.link.name });
    return issue && t(`schedules.issues.${issue}`);
  }

  if (!canEdit && !schedule)
    return (
      <NotFoundState
        icon={CalendarOff}
        title={t('schedules.missing.title')}
        message={t('schedules.missing.message')}
      />
    );
  return (
    <FormGuard hasChanges={hasChanges} mutation={mutation}>
      <ScreenBody>
        {canEdit ? (
          <ListGroup>
            <TimeRow
              action="start"
              time={settings.startTime}
              onChange={startTime => form.setValue('startTime', startTime)}
            />
            <TimeRow
              action="stop"
              time={settings.stopTime}
              onChange={stopTime => form.setValue('stopTime', stopTime)}
            />
            <WeekdayPicker
              weekdays={settings.weekdays}
              onChange={weekdays => form.setValue('weekdays', weekdays)}
            />
            <TimeZoneRow
              timeZone={settings.timeZone}
              onChange={timeZone => form.setValue('timeZone', timeZone)}
            />
          </ListGroup>
        ) : (
          <ReadOnlySchedule settings={settings} />
        )}
        {/* A scheduled stop has no confirmation that would show these. */}
        {settings.stopTime !== null && stopWarnings.length > 0 && (
          <Column gap="sm">
            <SectionHeader title={t('schedules.stopEffects')} />
            <StopWarnings warnings={stopWarnings} />
          </Column>
        )}
        {!issue && <ScheduleSummary access={access} settings={settings} />}
        {settings.stopTime !== null && (
          <Banner tone="accent" icon={Bell} message={t('schedules.warningNote')} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <FooterNote hint={getDisabledReason()} error={getOptionalErrorMessage(mutation.error)} />
        {canEdit && (
          <Button
            label={t(isRemoval ? 'schedules.remove' : 'schedules.save')}
            variant={isRemoval ? 'dangerSubtle' : 'primary'}
            isDisabled={getDisabledReason() !== undefined}
            isLoading={mutation.isPending}
            onPress={mutation.mutate}
          />
        )}
      </ScreenFooter>
    </FormGuard>
  );
}
