import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  reportDetailsSchema,
  type ReportDetails,
} from '@wardroom/contracts/discovery';
import { Column, Pill, Row, Text, useShowToast } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { FormSheet } from '../../shell/FormSheet';
import { FormTextField } from '../../shell/FormTextField';
import { useStoredForm } from '../../shell/use-stored-form';
import { formatCharacterCount } from './format-character-count';

interface ReportFormProps {
  isOpen: boolean;
  /** The id of the reported user or message. */
  subjectId: string;
  title: string;
  message: string;
  reasons: ReportDetails['reason'][];
  commentPlaceholder?: string;
  sendReport: (details: ReportDetails) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** `reason` is empty until the user chooses one. */
const formSchema = reportDetailsSchema
  .required()
  .extend({ reason: z.string().pipe(z.enum(REPORT_REASONS)) });
const storedFormSchema = z.object({ id: z.string(), reason: z.string(), comment: z.string() });

export function ReportForm({
  isOpen,
  subjectId,
  title,
  message,
  reasons,
  commentPlaceholder,
  sendReport,
  onClose,
  children,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { id: generateUuid(), reason: '', comment: '' },
    mode: 'onChange',
  });
  useStoredForm(form, isOpen ? `report:${subjectId}` : null, storedFormSchema);
  const mutation = useMutation({
    mutationFn: sendReport,
    onSuccess() {
      showToast(t('discovery.report.done'));
      onClose();
      form.reset({ id: generateUuid(), reason: '', comment: '' });
    },
  });
  const { field: reasonField, fieldState } = useController({
    control: form.control,
    name: 'reason',
  });
  const characterCount = formatCharacterCount(form.watch('comment'), REPORT_COMMENT_LENGTH);
  const submitForm = form.handleSubmit(details => mutation.mutate(details));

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
        <Text color="muted">{message}</Text>
      </Column>
      {children}
      <Column gap="sm">
        <Text variant="caption" weight="semibold" color="muted" aria-hidden>
          {t('discovery.report.reason')}
        </Text>
        <Row role="radiogroup" aria-label={t('discovery.report.reason')} style={styles.reasons}>
          {reasons.map(reason => (
            <Pill
              key={reason}
              label={t(`discovery.report.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Row>
      </Column>
      <FormTextField
        control={form.control}
        name="comment"
        label={t('discovery.report.comment')}
        placeholder={commentPlaceholder}
        invalidMessage={t('discovery.tooLong', { characterCount })}
        multiline
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ reasons: { flexWrap: 'wrap', gap: 10 } });
