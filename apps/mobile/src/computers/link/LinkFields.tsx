import {
  estimateEc2MetricsCostUsd,
  getDefaultEndpoint,
  LINK_NAME_LENGTH,
  type ProviderKind,
} from '@wardroom/contracts/computers';
import { IconButton, ListGroup, SwitchRow, TextButton } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../receipts/format';
import { FormTextField } from '../../shell/FormTextField';
import { getSecretKind, type LinkValues } from './link-values';
import type { LinkFormState } from './use-link-form';

interface LinkFieldsProps {
  kind: ProviderKind;
  linkForm: LinkFormState;
  /** 0 for a new link. */
  computerCount: number;
}

export function LinkFields({ kind, linkForm, computerCount }: LinkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, serverErrors, clearServerErrors, submitForm } = linkForm;
  const [isSecretVisible, setIsSecretVisible] = useState(false);
  const [isEndpointEdited, setIsEndpointEdited] = useState(false);
  const endpoint = useWatch({ control: form.control, name: 'endpoint' });
  const isEndpointVisible = !getDefaultEndpoint(kind) || endpoint !== '' || isEndpointEdited;
  const secretKey = `providers.form.${getSecretKind(kind)}` as const;
  const credentialProps = {
    control: form.control,
    onChange: clearServerErrors,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      {isEndpointVisible && (
        <FormTextField
          {...credentialProps}
          name="endpoint"
          label={t('providers.form.endpoint')}
          placeholder={t(
            `providers.form.endpointPlaceholders.${kind === 'proxmox' ? kind : 'other'}`,
          )}
          invalidMessage={t('providers.form.endpointRequired')}
          error={serverErrors.endpoint}
          autoFocus={isEndpointEdited}
          onFocus={() => setIsEndpointEdited(true)}
          keyboardType="url"
          autoComplete="url"
          onSubmitEditing={() => form.setFocus(kind === 'ec2' ? 'region' : 'secret')}
        />
      )}
      {kind === 'ec2' && (
        <>
          <FormTextField
            {...credentialProps}
            name="region"
            label={t('providers.form.region')}
            placeholder={t('providers.form.regionPlaceholder')}
            invalidMessage={t('providers.form.regionInvalid')}
            onSubmitEditing={() => form.setFocus('accessKeyId')}
          />
          <FormTextField
            {...credentialProps}
            name="accessKeyId"
            label={t('providers.form.accessKeyId')}
            invalidMessage={t('providers.form.accessKeyIdInvalid')}
            onSubmitEditing={() => form.setFocus('secret')}
          />
        </>
      )}
      <FormTextField
        {...credentialProps}
        name="secret"
        label={t(`${secretKey}.label`)}
        hint={linkForm.canKeepSecret ? t(`${secretKey}.keptHint`) : undefined}
        error={serverErrors.secret}
        secureTextEntry={!isSecretVisible}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isSecretVisible ? EyeOff : Eye}
            color="muted"
            label={t(`${secretKey}.${isSecretVisible ? 'hide' : 'show'}`)}
            onPress={() => setIsSecretVisible(!isSecretVisible)}
          />
        }
      />
      {kind === 'ec2' && <MetricsSwitch control={form.control} computerCount={computerCount} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('providers.form.name')}
        hint={t('providers.form.nameHint')}
        invalidMessage={t('common.invalidName', LINK_NAME_LENGTH)}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {!isEndpointVisible && (
        <TextButton
          label={t('providers.form.customEndpoint')}
          onPress={() => setIsEndpointEdited(true)}
        />
      )}
    </>
  );
}

function MetricsSwitch({
  control,
  computerCount,
}: {
  control: Control<LinkValues>;
  computerCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isMetricsEnabled' });
  const cost = formatMoney(estimateEc2MetricsCostUsd(computerCount || 1), 'USD');
  const estimate = computerCount
    ? t('providers.form.metricsTotalEstimate', { cost, count: computerCount })
    : t('providers.form.metricsEstimate', { cost });
  return (
    <ListGroup>
      <SwitchRow
        title={t('providers.form.metrics')}
        subtitle={estimate}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
