import { useNavigation } from '@react-navigation/native';
import type { ProviderLink } from '@wardroom/contracts/computers';
import { Banner, Button, IntroIcon, ScreenBody, ScreenFooter, Text } from '@wardroom/design';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../shell/DiscardChangesGuard';
import { CertificateSheet } from './CertificateSheet';
import { LinkFields } from './LinkFields';
import { useRemoveProviderLink } from './mutations';
import { RemoveLinkButton } from './RemoveLinkButton';
import { useLinkForm } from './use-link-form';

interface LinkFormProps {
  teamId: string;
  teamName: string;
  currentLink: ProviderLink | null;
}

export function LinkForm({ teamId, teamName, currentLink }: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkForm = useLinkForm(teamId, currentLink?.endpoint ?? '');
  const removal = useRemoveProviderLink(teamId);
  const { form, serverErrors, isSubmitting, submitForm } = linkForm;
  const isFinished = linkForm.isLinked || removal.isSuccess;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <>
      <ScreenBody>
        <IntroIcon icon={Plug} />
        <Text color="muted">
          {t(currentLink ? 'computers.link.replaceIntroduction' : 'computers.link.introduction')}
        </Text>
        <LinkFields linkForm={linkForm} />
        <Banner tone="accent" icon={ShieldCheck} message={t('computers.link.storageNote')} />
        {currentLink && <RemoveLinkButton removal={removal} teamName={teamName} />}
      </ScreenBody>
      <ScreenFooter>
        {serverErrors.form !== undefined && (
          <Banner isPinned tone="danger" icon={TriangleAlert} message={serverErrors.form} />
        )}
        <Button label={t('computers.link.submit')} isLoading={isSubmitting} onPress={submitForm} />
      </ScreenFooter>
      <CertificateSheet
        fingerprint={linkForm.untrustedFingerprint}
        isLoading={isSubmitting}
        onConfirm={submitForm}
        onClose={linkForm.dismissCertificate}
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </>
  );
}
