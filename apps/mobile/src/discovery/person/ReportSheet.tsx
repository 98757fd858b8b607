import { zodResolver } from '@hookform/resolvers/zod';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  reportUserEndpoint,
  REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
} from '@wardroom/contracts/discovery';
import { Column, Pill, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { FormSheet } from '../../shell/FormSheet';
import { FormTextField } from '../../shell/FormTextField';
import { formatCharacterCount } from './format-character-count';
import { useReportUser } from './use-report-user';

interface ReportSheetProps {
  profile: PublicProfile;
  isOpen: boolean;
  onClose: () => void;
}

const formSchema = reportUserEndpoint.body.required({ comment: true });

export function ReportSheet({ profile, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useReportUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reportedId: profile.id, comment: '' },
    mode: 'onChange',
  });
  const { field: reasonField, fieldState } = useController({
    control: form.control,
    name: 'reason',
  });
  const title = t('discovery.report.title', { name: profile.displayName });
  const characterCount = formatCharacterCount(form.watch('comment'), REPORT_COMMENT_LENGTH);

  function finishReport(): void {
    onClose();
    form.reset();
  }

  const submitForm = form.handleSubmit(report =>
    mutation.mutate(report, { onSuccess: finishReport }),
  );

  return (
    <FormSheet
      isOpen={isOpen}
      label={title}
      submitLabel={t('discovery.report.send')}
      mutation={mutation}
      error={fieldState.invalid ? t('discovery.report.missingReason') : undefined}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">
          {t('discovery.report.message', { name: getDisplayName(profile) })}
        </Text>
      </Column>
      <Row role="radiogroup" style={styles.reasons}>
        {REPORT_REASONS.map(reason => (
          <Pill
            key={reason}
            label={t(`discovery.report.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Row>
      <FormTextField
        control={form.control}
        name="comment"
        label={t('discovery.report.comment')}
        placeholder={t('discovery.report.placeholder')}
        invalidMessage={t('discovery.tooLong', { characterCount })}
        multiline
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ reasons: { flexWrap: 'wrap', gap: 10 } });
