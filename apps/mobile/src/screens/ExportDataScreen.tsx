import {
  Banner,
  Button,
  FooterNote,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '@wardroom/design';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DescriptionRow } from '../account/personal-data/DescriptionRow';
import { useExportData } from '../account/personal-data/use-export-data';
import { useIsOnline } from '../services/api-hooks';
import { getOptionalErrorMessage } from '../i18n/error-message';
import { ScreenHeader } from '../shell/ScreenHeader';

const CONTENTS = [
  { name: 'profile', icon: UserRound, tone: 'accent' },
  { name: 'messages', icon: MessageCircle, tone: 'success' },
  { name: 'receipts', icon: ReceiptText, tone: 'warning' },
  { name: 'files', icon: Paperclip, tone: 'muted' },
] as const;

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exportData = useExportData();
  return (
    <Screen>
      <ScreenHeader title={t('account.export.title')} />
      <ScreenBody>
        <Text color="muted">{t('account.export.message')}</Text>
        <ListGroup>
          {CONTENTS.map(({ name, ...tile }) => (
            <DescriptionRow
              key={name}
              {...tile}
              {...t(`account.export.contents.${name}`, { returnObjects: true })}
            />
          ))}
        </ListGroup>
        <Banner tone="accent" icon={LockOpen} message={t('account.export.unencrypted')} />
      </ScreenBody>
      <ScreenFooter>
        {isOnline ? (
          <FooterNote error={getOptionalErrorMessage(exportData.error)} />
        ) : (
          <FooterNote hint={t('account.export.offline')} />
        )}
        <Button
          icon={Share}
          label={t(exportData.isPending ? 'account.export.preparing' : 'account.export.submit')}
          isDisabled={!isOnline}
          isLoading={exportData.isPending}
          onPress={exportData.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}
