import type { ComputerAction } from '@wardroom/contracts/computers';
import { Column, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatAge } from '../../i18n/format-time';
import { describeAction, describeFailure, isRecentFailure } from '../actions/describe-action';
import { useElapsedMs } from '../server-time';

interface LastActionSummaryProps {
  action: ComputerAction;
}

/** Describes an action that is pending or has recently failed. */
export function LastActionSummary({ action }: LastActionSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const description = describeAction(action, useAccount().id);
  const elapsedMs = useElapsedMs(action.startedAt);
  const hasFailed = isRecentFailure(action, elapsedMs);
  if (action.outcome !== 'pending' && !hasFailed) return null;
  return (
    <Column>
      <Text variant="caption" color="muted" isTabular>
        {t('computers.activity.withAge', { description, age: formatAge(elapsedMs) })}
      </Text>
      {hasFailed && (
        <Text variant="caption" color="danger">
          {describeFailure(action)}
        </Text>
      )}
    </Column>
  );
}
