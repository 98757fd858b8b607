import {
  isActionAllowed,
  type ActionKind,
  type ComputerDetail,
} from '@wardroom/contracts/computers';
import { Button, Row, ScreenFooter, Text, type ButtonVariant } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../api/hooks';
import { ACTION_DISPLAY_ORDER, ACTION_ICONS } from './action-appearance';
import { describeActionRestriction } from './action-restriction';
import { ConfirmActionSheet } from './ConfirmActionSheet';

interface ActionBarProps {
  detail: ComputerDetail;
}

const BUTTON_VARIANTS: Record<ActionKind, ButtonVariant> = {
  start: 'primary',
  restart: 'secondary',
  stop: 'dangerSubtle',
};
const MIN_BUTTON_WIDTH = 88;

export function ActionBar({
  detail: { computer, role, link, teamName },
}: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [selectedAction, setSelectedAction] = useState<ActionKind | null>(null);
  const restriction = describeActionRestriction({
    state: computer.state,
    role,
    link,
    isOnline: useIsOnline(),
  });

  return (
    <ScreenFooter>
      {restriction !== undefined && (
        <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.4}>
          {restriction}
        </Text>
      )}
      <Row gap="sm" style={styles.buttons}>
        {ACTION_DISPLAY_ORDER.map(action => (
          <Button
            key={action}
            label={t(`computers.actions.${action}.label`)}
            icon={ACTION_ICONS[action]}
            variant={BUTTON_VARIANTS[action]}
            isDisabled={restriction !== undefined || !isActionAllowed(action, computer.state)}
            onPress={() => setSelectedAction(action)}
            style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          />
        ))}
      </Row>
      <ConfirmActionSheet
        request={selectedAction && { computer, action: selectedAction }}
        teamName={teamName}
        onClose={() => setSelectedAction(null)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 0 },
});
