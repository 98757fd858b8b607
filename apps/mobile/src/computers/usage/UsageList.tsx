import {
  canControlComputers,
  type ComputerUsage,
  type DayUsage,
  type UsageReport,
} from '@wardroom/contracts/computers';
import {
  Column,
  FooterNote,
  ListGroupItem,
  SectionHeader,
  SegmentedControl,
  spacing,
} from '@wardroom/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';
import { ComputerBreakdown } from './ComputerBreakdown';
import { PriceSheet } from './PriceSheet';
import { getBarValue } from './usage-text';
import { ComputerLine, DayLine } from './UsageLines';

interface UsageListProps {
  report: UsageReport;
  /** Set when the report covers one computer. */
  computer?: ComputerUsage;
  header: ReactNode;
  onOpenComputer: (computerId: string) => void;
  onRefresh: () => Promise<unknown>;
}

const GROUPINGS = ['byComputer', 'byDay'] as const;

export function UsageList({
  report,
  computer,
  header,
  onOpenComputer,
  onRefresh,
}: UsageListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byComputer');
  const [sheet, setSheet] = useState({ computerId: '', isOpen: false });
  const editedUsage = report.computers.find(({ id }) => id === sheet.computerId);
  const currency = report.costs[0]?.currency;
  const lines = computer || grouping === 'byDay' ? [...report.days].reverse() : report.computers;
  const maxValue = Math.max(...lines.map(line => getBarValue(line, currency)));
  const canEditPrice = (usage: ComputerUsage): boolean =>
    canControlComputers(report.role) && !usage.isRemoved;
  const editPrice = ({ id }: ComputerUsage): void => setSheet({ computerId: id, isOpen: true });

  function renderLine(usage: ComputerUsage | DayUsage): ReactElement {
    const percent = maxValue && (100 * getBarValue(usage, currency)) / maxValue;
    if ('day' in usage) return <DayLine usage={usage} percent={percent} />;
    const needsPrice = !usage.hourlyPrice && canEditPrice(usage);
    return (
      <ComputerLine
        usage={usage}
        percent={percent}
        needsPrice={needsPrice}
        onPress={() => (needsPrice ? editPrice(usage) : onOpenComputer(usage.id))}
      />
    );
  }

  return (
    <>
      <VirtualList<ComputerUsage | DayUsage>
        data={lines}
        keyExtractor={usage => ('day' in usage ? usage.day : usage.id)}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === lines.length - 1}>
            {renderLine(item)}
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
            {computer ? (
              <>
                <ComputerBreakdown
                  usage={computer}
                  onEditPrice={canEditPrice(computer) ? () => editPrice(computer) : undefined}
                />
                <SectionHeader title={t('usage.byDay')} />
              </>
            ) : (
              <SegmentedControl
                options={GROUPINGS.map(value => ({ value, label: t(`usage.${value}`) }))}
                value={grouping}
                onChange={setGrouping}
              />
            )}
          </Column>
        }
        ListFooterComponent={<FooterNote hint={t('usage.note')} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      />
      {editedUsage && (
        <PriceSheet
          key={editedUsage.id}
          usage={editedUsage}
          teamCurrency={currency}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
