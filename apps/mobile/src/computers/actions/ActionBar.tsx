import { isActionAllowed, type ActionKind } from '@wardroom/contracts/computers';
import {
  Button,
  type ButtonVariant,
  FooterNote,
  MAX_COMPACT_FONT_SCALE,
  Row,
  ScreenFooter,
} from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ACTION_DISPLAY_ORDER, ACTION_ICONS } from './action-appearance';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import { useActionRestriction, type ActionTarget } from './use-action-restriction';

interface ActionBarProps {
  target: ActionTarget;
}

/** At the default text size. */
const MIN_WIDTH_FOR_ICONS = 360;

const BUTTON_VARIANTS: Record<ActionKind, ButtonVariant> = {
  start: 'primary',
  restart: 'secondary',
  stop: 'dangerSubtle',
};

export function ActionBar({ target }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * fontScale;
  const [selectedAction, setSelectedAction] = useState<ActionKind | null>(null);
  const restriction = useActionRestriction(target);

  return (
    <ScreenFooter>
      <FooterNote hint={restriction} />
      <Row gap="sm">
        {ACTION_DISPLAY_ORDER.map(action => (
          <Button
            key={action}
            label={t(`computers.actions.${action}.label`)}
            icon={hasIcons ? ACTION_ICONS[action] : undefined}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            variant={BUTTON_VARIANTS[action]}
            isDisabled={
              restriction !== undefined || !isActionAllowed(action, target.computer.state)
            }
            onPress={() => setSelectedAction(action)}
            style={styles.button}
          />
        ))}
      </Row>
      <ConfirmActionSheet
        target={target}
        action={selectedAction}
        onClose={() => setSelectedAction(null)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, gap: 6, paddingHorizontal: 0 } });
