import { SECOND_MS } from '@wardroom/contracts/common';
import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { Column, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatAge } from '../../i18n/format-time';
import { useServerNow } from '../server-time';
import {
  findIncompleteAction,
  formatAction,
  formatActionNote,
  hasActionFailed,
  isRecentAction,
} from './action-text';

/** On a card: the action that is pending, or that recently ended without the expected result. */
export function LastActionSummary({ computer }: { computer: Computer }): ReactElement | undefined {
  const action = findIncompleteAction(computer);
  return action && <ActionSummary action={action} />;
}

/** Separate, so that only a card with such an action runs a timer. */
function ActionSummary({ action }: { action: ComputerAction }): ReactElement | null {
  const { t } = useTranslation();
  const description = formatAction(action, useAccount().id);
  const nowMs = useServerNow(SECOND_MS);
  if (!isRecentAction(action, nowMs)) return null;
  const age = formatAge(nowMs - Date.parse(action.startedAt));
  const note = formatActionNote(action);
  return (
    <Column>
      <Text variant="caption" color="muted" isTabular>
        {t('computers.activity.withTime', { description, time: age })}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color={hasActionFailed(action) ? 'danger' : 'warning'}>
          {note}
        </Text>
      )}
    </Column>
  );
}
