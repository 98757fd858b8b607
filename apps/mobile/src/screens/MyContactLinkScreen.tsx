import {
  Button,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  useShowToast,
} from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactLinkCard } from '../discovery/contact-link/ContactLinkCard';
import { useOwnContactLink, useResetContactLink } from '../discovery/contact-link/use-contact-link';
import { useServices } from '../services/context';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useCopyText } from '../shell/use-copy-text';
import { useShowError } from '../shell/use-show-error';

export function MyContactLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const query = useOwnContactLink();
  const resetLink = useResetContactLink();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishReset(): void {
    setIsConfirming(false);
    showToast(t('discovery.contactLink.reset.done'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('discovery.contactLink.title')} />
      {query.data ? (
        <>
          <ScreenBody>
            <ContactLinkCard url={query.data.url} />
            <ListGroup>
              <ListRow
                icon={RefreshCw}
                title={t('discovery.contactLink.reset.action')}
                onPress={() => setIsConfirming(true)}
              />
            </ListGroup>
          </ScreenBody>
          <ShareFooter url={query.data.url} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ContactLinkCard />} />
      )}
      <ConfirmMutationSheet
        isOpen={isConfirming}
        isDestructive
        icon={RefreshCw}
        title={t('discovery.contactLink.reset.title')}
        message={t('discovery.contactLink.reset.message')}
        confirmLabel={t('discovery.contactLink.reset.action')}
        mutation={resetLink}
        onConfirm={() => resetLink.mutate(undefined, { onSuccess: finishReset })}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function ShareFooter({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { capabilities } = useServices();
  const copyText = useCopyText();
  const showError = useShowError();

  return (
    <ScreenFooter>
      <Row gap="sm" style={styles.buttons}>
        <Button
          icon={Copy}
          label={t('discovery.contactLink.copy')}
          variant="secondary"
          onPress={() => copyText(url, t('discovery.contactLink.copied'))}
          style={styles.button}
        />
        <Button
          icon={Share}
          label={t('discovery.contactLink.share')}
          onPress={() => void capabilities.shareSheet.shareText(url).catch(showError)}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
});
