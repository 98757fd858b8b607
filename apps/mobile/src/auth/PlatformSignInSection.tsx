import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';
import type { IdentityProvider } from '@wardroom/contracts/auth';
import { Button, Column, Divider, Row, Text, useColors } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SvgXml } from 'react-native-svg';
import type { PlatformSignIn } from '../native/capabilities';
import { ErrorBanner } from '../shell/ErrorBanner';
import { usePlatformSignIn } from './use-sign-in';

interface PlatformSignInSectionProps {
  platformSignIn: PlatformSignIn;
}

const LOGOS = { apple: appleLogo, google: googleLogo };
const LOGO_SIZE = 18;

export function PlatformSignInSection({
  platformSignIn,
}: PlatformSignInSectionProps): ReactElement {
  const { t } = useTranslation();
  const signIn = usePlatformSignIn(platformSignIn);
  const { provider } = platformSignIn;
  return (
    <Column gap="lg">
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <Text variant="caption" color="muted">
          {t('auth.platform.divider')}
        </Text>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      <Button
        variant="inverse"
        label={t(`auth.platform.${provider}`)}
        leading={<ProviderLogo provider={provider} />}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <ErrorBanner error={signIn.error} />
    </Column>
  );
}

/** Google's paths have their own colours. Apple's takes the colour of the button's label. */
function ProviderLogo({ provider }: { provider: IdentityProvider }): ReactElement {
  const { width, height, body } = LOGOS[provider];
  const { surface } = useColors();
  return (
    <SvgXml
      aria-hidden
      xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
      width={LOGO_SIZE}
      height={LOGO_SIZE}
      fill={surface}
    />
  );
}
