import type { ProviderLink } from '@wardroom/contracts/computers';
import {
  Banner,
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  ScreenBody,
  ScreenFooter,
} from '@wardroom/design';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormGuard } from '../../shell/FormGuard';
import { CertificateSheet } from './CertificateSheet';
import { getLinkFailure } from './link-errors';
import { getSecretKind } from './link-values';
import { LinkFields } from './LinkFields';
import { LinkSteps } from './LinkSteps';
import { useLinkForm, type LinkFormOptions } from './use-link-form';

interface LinkFormProps extends LinkFormOptions {
  /** Locked with the fields, so that the link cannot be removed during a save. */
  header: ReactElement;
  onSaved: () => void;
}

export function LinkForm({ header, onSaved, ...options }: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const { kind, link } = options;
  const [areStepsVisible, setAreStepsVisible] = useState(!link);
  const linkForm = useLinkForm(options);
  const { form, mutation, serverErrors, replacedCount, clearServerErrors, submitForm } = linkForm;

  return (
    <FormGuard hasChanges={form.formState.isDirty} mutation={mutation} onSaved={onSaved}>
      {header}
      <ScreenBody>
        {link && <LinkStatusBanner link={link} />}
        {areStepsVisible ? (
          <LinkSteps kind={kind} />
        ) : (
          <ListGroup>
            <ListRow
              icon={KeyRound}
              title={t('providers.form.showSteps')}
              hasChevron
              onPress={() => setAreStepsVisible(true)}
            />
          </ListGroup>
        )}
        <LinkFields kind={kind} linkForm={linkForm} computerCount={link?.computerCount ?? 0} />
        <Banner
          tone="accent"
          icon={ShieldCheck}
          message={t(`providers.form.${getSecretKind(kind)}.storageNote`)}
        />
      </ScreenBody>
      <ScreenFooter>
        {serverErrors.form !== undefined && (
          <Banner isPinned tone="danger" icon={TriangleAlert} message={serverErrors.form} />
        )}
        <Button
          label={t(link ? 'providers.form.save' : 'providers.form.link')}
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
      <CertificateSheet
        fingerprint={linkForm.untrustedFingerprint}
        isLoading={mutation.isPending}
        onConfirm={fingerprint => submitForm({ fingerprint })}
        onClose={clearServerErrors}
      />
      <ConfirmSheet
        isOpen={replacedCount !== null}
        isDestructive
        isLoading={mutation.isPending}
        icon={ArrowLeftRight}
        title={t('providers.replace.title')}
        message={t('providers.replace.message', {
          count: replacedCount ?? 0,
          name: form.getValues('name'),
        })}
        confirmLabel={t('providers.replace.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => submitForm({ replaceComputers: true })}
        onClose={clearServerErrors}
      />
    </FormGuard>
  );
}

function LinkStatusBanner({ link }: { link: ProviderLink }): ReactElement | null {
  const { t } = useTranslation();
  const failure = getLinkFailure(link);
  if (failure)
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t(`providers.failures.${failure}`)}
        message={t(`providers.remedies.${failure}`)}
      />
    );
  if (!link.isViewOnly) return null;
  return (
    <Banner
      tone="muted"
      icon={Eye}
      title={t('providers.viewOnly')}
      message={t('providers.form.viewOnlyNote')}
    />
  );
}
