import { Column, Logo, Screen, ScreenBody, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AboutLinks } from '../account/AboutLinks';
import { EmailForm } from '../auth/EmailForm';
import { PlatformSignInSection } from '../auth/PlatformSignInSection';
import { SentCodeBanner, SignInReasonBanner } from '../auth/SignInBanners';
import type { ScreenProps } from './routes';
import { useServices } from '../services/context';
import { ScreenIntro } from '../shell/ScreenIntro';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { platformSignIn } = useServices().capabilities;
  return (
    <Screen>
      <ScreenBody contentContainerStyle={styles.body}>
        <View style={styles.topSpacer} />
        <Logo />
        <ScreenIntro title={t('auth.welcome.title')} message={t('auth.welcome.message')} />
        <Column gap="lg" style={styles.form}>
          <SignInReasonBanner />
          <SentCodeBanner />
          <EmailForm onCodeSent={codeRequest => navigation.navigate('SignInCode', codeRequest)} />
          {platformSignIn && <PlatformSignInSection platformSignIn={platformSignIn} />}
        </Column>
        <AboutLinks />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  // Takes only spare height, so that a small phone shows the form without scrolling.
  topSpacer: { flexGrow: 1, maxHeight: spacing.xxxl },
  form: { flexGrow: 1, paddingTop: spacing.lg },
});
