import type { TeamSuccession } from '@wardroom/contracts/teams';
import { Avatar, ListGroup, ListRow, Text } from '@wardroom/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DescriptionRow } from './DescriptionRow';

interface DeletionSummaryProps {
  successions: TeamSuccession[];
}

export function DeletionSummary({ successions }: DeletionSummaryProps): ReactElement {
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
      {successions.length > 0 && (
        <>
          <ListGroup title={t('account.deletion.ownedTeams')}>
            {successions.map(({ teamId, teamName, successor }) => (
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
