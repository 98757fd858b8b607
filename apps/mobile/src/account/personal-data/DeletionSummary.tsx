import type { OwnershipTransfer } from '@wardroom/contracts/teams';
import { Avatar, ListGroup, ListRow, Text } from '@wardroom/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DescriptionRow } from './DescriptionRow';

interface DeletionSummaryProps {
  transfers: OwnershipTransfer[];
}

export function DeletionSummary({ transfers }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <DescriptionRow
          icon={EyeOff}
          tone="warning"
          {...t('account.deletion.immediate', { returnObjects: true })}
        />
        <DescriptionRow
          icon={Trash}
          tone="danger"
          {...t('account.deletion.purge', { returnObjects: true })}
        />
      </ListGroup>
      {transfers.length > 0 && (
        <>
          <ListGroup title={t('account.deletion.ownedTeams')}>
            {transfers.map(({ teamId, teamName, successor }) => (
              <ListRow
                key={teamId}
                title={teamName}
                subtitle={
                  successor
                    ? t('account.deletion.teamPasses', { name: successor.displayName })
                    : t('account.deletion.teamDeleted')
                }
                leading={<Avatar id={teamId} name={teamName} shape="square" />}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="muted">
            {t('account.deletion.providerLinks')}
          </Text>
        </>
      )}
    </>
  );
}
