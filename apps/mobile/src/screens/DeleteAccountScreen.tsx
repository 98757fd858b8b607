import { ListGroup, Screen, ScreenBody, ScreenFooter, SkeletonRows, Text } from '@wardroom/design';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountButton } from '../account/personal-data/DeleteAccountButton';
import { DeletionSummary } from '../account/personal-data/DeletionSummary';
import { NavigationRow } from '../account/settings/NavigationRow';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { useOwnershipTransfers } from '../teams/use-teams';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnershipTransfers();
  const intro = <Text color="muted">{t('account.deletion.message')}</Text>;
  const skeleton = (
    <>
      {intro}
      <ListGroup>
        <SkeletonRows rowCount={3} />
      </ListGroup>
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={t('account.deletion.title')} />
      {query.data ? (
        <>
          <ScreenBody>
            <StaleDataBanner query={query} />
            {intro}
            <DeletionSummary transfers={query.data} />
            <ListGroup>
              <NavigationRow
                route="ExportData"
                icon={Download}
                tone="accentSecondary"
                title={t('account.deletion.exportFirst')}
              />
            </ListGroup>
          </ScreenBody>
          <ScreenFooter>
            <DeleteAccountButton />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
