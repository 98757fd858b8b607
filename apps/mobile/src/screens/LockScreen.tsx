import {
  Button,
  Column,
  Logo,
  Screen,
  ScreenBody,
  SheetHost,
  spacing,
  Text,
  useBackButton,
} from '@wardroom/design';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useUnlockPrompt } from '../account/app-lock/use-unlock-prompt';
import { SignOutLink } from './SignOutSheet';

interface LockScreenProps {
  onUnlock: () => void;
}

export function LockScreen({ onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const prompt = useUnlockPrompt(onUnlock);
  // The navigator is still mounted underneath, and would go back.
  useBackButton(true, () => BackHandler.exitApp());
  return (
    <SheetHost>
      <Screen>
        <ScreenBody contentContainerStyle={styles.body}>
          <Column gap="xl" align="center" justify="center" style={styles.message}>
            <Logo size={96} />
            <Column gap="sm">
              <Text role="heading" variant="title" align="center">
                {t('account.appLock.lockedTitle')}
              </Text>
              <Text color={prompt.isError ? 'danger' : 'muted'} align="center" aria-live="polite">
                {t(
                  prompt.isError ? 'account.appLock.unlockFailed' : 'account.appLock.lockedMessage',
                )}
              </Text>
            </Column>
          </Column>
          <Column gap="xl" style={styles.actions}>
            <Button
              label={t('account.appLock.unlock')}
              icon={LockOpen}
              isLoading={prompt.isPending}
              onPress={prompt.mutate}
            />
            <SignOutLink />
          </Column>
        </ScreenBody>
      </Screen>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xl },
  message: { flexGrow: 1 },
  actions: { paddingVertical: spacing.md },
});
