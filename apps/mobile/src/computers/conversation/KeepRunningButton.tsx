import { Column, MenuSheet, Pill, spacing } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReservationSheet } from '../reservations/ReservationSheet';
import { getWarnedStopAt } from '../schedules/weekly-schedule';
import { useComputerListSelector } from '../use-computer-list';

interface KeepRunningButtonProps {
  teamId: string;
  stopsAt: string;
}

/** Reserves one of the team's computers that are still scheduled to stop at `stopsAt`. */
export function KeepRunningButton({ teamId, stopsAt }: KeepRunningButtonProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const computers = useComputerListSelector(teamId, list => list.computers).data ?? [];
  const warnedComputers = computers.filter(computer => getWarnedStopAt(computer) === stopsAt);
  const selectedComputer = computers.find(({ id }) => id === selectedId);
  const [firstComputer] = warnedComputers;

  function openForm(computerId: string): void {
    setSelectedId(computerId);
    setOpenSheet('form');
  }

  return (
    <>
      {firstComputer && (
        <Column align="center" style={styles.button}>
          <Pill
            icon={Bookmark}
            label={t('schedules.keepRunning')}
            onPress={() =>
              warnedComputers.length > 1 ? setOpenSheet('menu') : openForm(firstComputer.id)
            }
          />
        </Column>
      )}
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={t('schedules.chooseComputer')}
        items={warnedComputers.map(({ id, name }) => ({
          label: name,
          icon: Monitor,
          onPress: () => openForm(id),
        }))}
        onClose={() => setOpenSheet(null)}
      />
      {selectedComputer && (
        <ReservationSheet
          key={selectedComputer.id}
          purpose="reserve"
          computer={selectedComputer}
          isOpen={openSheet === 'form'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingBottom: spacing.sm } });
