import type { Database } from '@nozbe/watermelondb';
import { useQuery } from '@tanstack/react-query';
import { ConfirmSheet, TextButton } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_LOCK_ENABLED } from '../account/app-lock/use-app-lock';
import { readDrafts } from '../chat/draft';
import { queryUnsentMessages } from '../database/chat/queries';
import { readPreference } from '../database/preferences';
import { i18n } from '../i18n/i18n';
import { STORED_SCANS } from '../receipts/scan/scan-queue';
import { useServices } from '../services/context';
import { usePreference } from '../services/use-preference';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists what exists only on this phone, such as `1 unsent message and 2 drafts`. */
async function formatUnsavedItems(database: Database): Promise<string | null> {
  const scans = await readPreference(database, STORED_SCANS);
  const counts = [
    ['unsentMessages', await queryUnsentMessages(database).fetchCount()],
    ['receipts', scans.filter(scan => scan.step === 'uploading').length],
    ['drafts', Object.keys(await readDrafts(database)).length],
  ] as const;
  const items = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`auth.signOut.${name}`, { count }));
  const item = items.pop() ?? null;
  return item && items.length > 0
    ? i18n.t('auth.signOut.lastItem', { items: items.join(', '), item })
    : item;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { session, database } = useServices();
  const [isAppLockOn] = usePreference(APP_LOCK_ENABLED);
  const { data: unsavedItems, isFetching } = useQuery({
    queryKey: ['unsavedItems'],
    queryFn: () => formatUnsavedItems(database),
    enabled: isOpen,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  });
  const message = t(unsavedItems ? 'auth.signOut.lossMessage' : 'auth.signOut.message');
  return (
    <ConfirmSheet
      isOpen={isOpen && !isFetching}
      isDestructive={Boolean(unsavedItems)}
      icon={LogOut}
      // The warning is in the title, which large text cannot push out of sight.
      title={
        unsavedItems
          ? t('auth.signOut.lossTitle', { items: unsavedItems })
          : t('auth.signOut.title')
      }
      message={isAppLockOn ? `${message} ${t('auth.signOut.appLock')}` : message}
      confirmLabel={t('auth.signOut.action')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    />
  );
}

/** For the signed-in screens from which Settings cannot be reached. */
export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label={t('auth.signOut.action')} onPress={() => setIsConfirming(true)} />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
