import { Column, Screen, ScreenBody, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../i18n/format-email';
import { CodeForm } from '../auth/CodeForm';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import { ScreenIntro } from '../shell/ScreenIntro';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody contentContainerStyle={styles.body}>
        <Column>
          <ScreenIntro title={t('auth.code.title')} message={t('auth.code.message')} />
          <Text variant="heading">{formatEmail(email)}</Text>
        </Column>
        <CodeForm
          codeRequest={route.params}
          onResent={codeRequest => navigation.setParams(codeRequest)}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl, paddingHorizontal: spacing.xl } });
