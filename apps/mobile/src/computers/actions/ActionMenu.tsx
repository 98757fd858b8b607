import type { ActionCommand } from '@wardroom/contracts/computers';
import { MenuSheet } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMAND_APPEARANCES, useAvailableCommands, useCanRequestStart } from '../commands';
import { ReservationSheet } from '../reservations/ReservationSheet';
import type { ReservationPurpose } from '../reservations/use-submit-reservation';
import type { ComputerAccess } from '../use-computer';
import { ConfirmActionSheet } from './ConfirmActionSheet';

interface ActionMenuProps {
  access: ComputerAccess;
  isOpen: boolean;
  onOpenDetail: (computerId: string) => void;
  onClose: () => void;
}

/** The menu that a long press on a computer opens. */
export function ActionMenu({
  access,
  isOpen,
  onOpenDetail,
  onClose,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCommand, setSelectedCommand] = useState<ActionCommand | null>(null);
  const [form, setForm] = useState<{ purpose: ReservationPurpose; isOpen: boolean } | null>(null);
  const { commands, restriction } = useAvailableCommands(access);
  const canRequestStart = useCanRequestStart(access);
  const { computer } = access;

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={computer.name}
        message={commands.length === 0 ? restriction : undefined}
        items={[
          ...commands.map(command => ({
            label: t(`computers.actions.${command}.label`),
            icon: COMMAND_APPEARANCES[command].icon,
            isDestructive: command === 'stop' || command === 'force-stop',
            onPress: () => setSelectedCommand(command),
          })),
          canRequestStart && {
            label: t('reservations.request.label'),
            icon: Hand,
            onPress: () => setForm({ purpose: 'request', isOpen: true }),
          },
          !computer.reservation && {
            label: t('reservations.reserve.label'),
            icon: Bookmark,
            onPress: () => setForm({ purpose: 'reserve', isOpen: true }),
          },
          {
            label: t('computers.viewDetails'),
            icon: ChartLine,
            onPress: () => onOpenDetail(computer.id),
          },
        ]}
        onClose={onClose}
      />
      <ConfirmActionSheet
        access={access}
        command={selectedCommand}
        onClose={() => setSelectedCommand(null)}
      />
      {form && (
        <ReservationSheet
          {...form}
          computer={computer}
          onClose={() => setForm({ ...form, isOpen: false })}
        />
      )}
    </>
  );
}
