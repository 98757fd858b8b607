import { SIGN_IN_CODE_LIFETIME_MS } from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Screen, ScreenBody, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeForm } from '../auth/CodeForm';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import { ScreenIntro } from '../shell/ScreenIntro';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody contentContainerStyle={styles.body}>
        <ScreenIntro
          title={t('auth.code.title')}
          message={t('auth.code.message', {
            email,
            minuteCount: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS,
          })}
        />
        <CodeForm email={email} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl, paddingHorizontal: spacing.xl } });
