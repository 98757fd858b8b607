import {
  ControlsLockContext,
  FontScaleLimit,
  ListGroup,
  Row,
  Screen,
  ScreenBody,
  spacing,
  SwitchRow,
} from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileFields } from '../account/profile/ProfileFields';
import { ProfileFooter } from '../account/profile/ProfileFooter';
import { useProfileForm } from '../account/profile/use-profile-form';
import { SignOutLink } from './SignOutSheet';
import { useSessionState } from '../services/context';
import { ScreenIntro } from '../shell/ScreenIntro';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionState = useSessionState();
  const suggestedName = sessionState.status === 'signedIn' ? sessionState.suggestedName : undefined;
  const { control, mutation, submitForm } = useProfileForm(suggestedName);
  const { field: discoverableField } = useController({ control, name: 'discoverable' });

  return (
    <Screen>
      <ControlsLockContext value={mutation.isPending}>
        <Row justify="flex-end" style={styles.header}>
          <FontScaleLimit>
            <SignOutLink />
          </FontScaleLimit>
        </Row>
        <ScreenBody contentContainerStyle={styles.body}>
          <ScreenIntro title={t('account.setup.title')} message={t('account.profile.purpose')} />
          <ProfileFields control={control} nameHint={t('account.setup.nameHint')} />
          <ListGroup>
            <SwitchRow
              icon={Compass}
              tone="accent"
              title={t('account.discoverable.title')}
              subtitle={t('account.discoverable.hint')}
              isOn={discoverableField.value}
              onChange={discoverableField.onChange}
            />
          </ListGroup>
        </ScreenBody>
      </ControlsLockContext>
      <ProfileFooter
        submitLabel={t('account.setup.submit')}
        mutation={mutation}
        onSubmit={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  body: { gap: spacing.xl },
});
