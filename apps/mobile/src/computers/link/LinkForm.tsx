import type { ProviderLink } from '@wardroom/contracts/computers';
import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ScreenBody,
  ScreenFooter,
  Text,
} from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../shell/DiscardChangesGuard';
import { FormTextField } from '../../shell/FormTextField';
import { CertificateSheet } from './CertificateSheet';
import { RemoveLinkButton } from './RemoveLinkButton';
import { useLinkForm } from './use-link-form';

interface LinkFormProps {
  teamId: string;
  teamName: string;
  currentLink: ProviderLink | null;
}

export function LinkForm({ teamId, teamName, currentLink }: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const [isTokenVisible, setIsTokenVisible] = useState(false);
  const linkForm = useLinkForm(teamId, currentLink?.endpoint ?? '');
  const { form, serverErrors, isSubmitting, submitForm } = linkForm;

  return (
    <>
      <ScreenBody>
        <IconTile icon={Plug} size={52} />
        <Text color="muted">
          {t(currentLink ? 'computers.link.replaceIntroduction' : 'computers.link.introduction')}
        </Text>
        {serverErrors.form !== undefined && (
          <Banner tone="danger" icon={TriangleAlert} message={serverErrors.form} />
        )}
        <FormTextField
          control={form.control}
          name="endpoint"
          label={t('computers.link.endpoint')}
          placeholder={t('computers.link.endpointPlaceholder')}
          invalidMessage={t('computers.link.endpointRequired')}
          error={serverErrors.endpoint}
          keyboardType="url"
          autoCapitalize="none"
          autoComplete="url"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('token')}
        />
        <FormTextField
          control={form.control}
          name="token"
          label={t('computers.link.token')}
          hint={t('computers.link.tokenHint')}
          invalidMessage={t('computers.link.tokenRequired')}
          error={serverErrors.token}
          secureTextEntry={!isTokenVisible}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
          trailing={
            <IconButton
              icon={isTokenVisible ? EyeOff : Eye}
              color="muted"
              label={t(isTokenVisible ? 'computers.link.hideToken' : 'computers.link.showToken')}
              onPress={() => setIsTokenVisible(!isTokenVisible)}
            />
          }
        />
        <Banner tone="accent" icon={ShieldCheck} message={t('computers.link.storageNote')} />
        {currentLink && <RemoveLinkButton teamId={teamId} teamName={teamName} />}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('computers.link.submit')} isLoading={isSubmitting} onPress={submitForm} />
      </ScreenFooter>
      <CertificateSheet
        fingerprint={linkForm.untrustedFingerprint}
        isLoading={isSubmitting}
        onConfirm={submitForm}
        onClose={linkForm.dismissCertificate}
      />
      <DiscardChangesGuard hasChanges={linkForm.hasUnsavedChanges} />
    </>
  );
}
