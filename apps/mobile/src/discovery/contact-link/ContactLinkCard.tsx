import { Card, radius, Skeleton, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/use-account';
import { UserAvatar } from '../../attachments/UserAvatar';
import { ProfileSummary } from '../person/ProfileSummary';
import { QR_CODE_SIZE, QrCode } from './QrCode';

interface ContactLinkCardProps {
  /** Undefined while the link loads. */
  url?: string;
}

export function ContactLinkCard({ url }: ContactLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Card style={styles.card}>
      <ProfileSummary
        avatar={<UserAvatar profile={account} size={60} />}
        name={account.displayName}
      />
      {url ? (
        <QrCode text={url} label={t('discovery.contactLink.qrCode')} />
      ) : (
        <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} borderRadius={radius.card} />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('discovery.contactLink.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: 20 },
});
