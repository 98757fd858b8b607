import { useNavigation } from '@react-navigation/native';
import type { ComputerList } from '@wardroom/contracts/computers';
import {
  IconTile,
  ListRow,
  PressableCard,
  radius,
  Row,
  Skeleton,
  spacing,
  useColors,
  useIsLargeText,
  type ColorName,
  type Tone,
} from '@wardroom/design';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { useOpenAlerts } from './alerts/use-alerts';
import { joinDetails } from './format';
import { getLinkFailure } from './link/link-errors';
import { filterByState, getProblemIds } from './list/list-rows';
import { STATE_TONES } from './StateChip';
import { useComputerList } from './use-computer-list';

interface TeamComputersCardProps {
  teamId: string;
}

const SEGMENTS: { tone: Tone; color: ColorName }[] = [
  { tone: 'success', color: 'success' },
  { tone: 'warning', color: 'warningFill' },
  { tone: 'danger', color: 'danger' },
  { tone: 'muted', color: 'border' },
];

function countTone(stateTones: Tone[], tone: Tone): number {
  return stateTones.filter(stateTone => stateTone === tone).length;
}

function formatListSummary({ links, computers }: ComputerList, stateTones: Tone[]): string {
  if (links.length === 0) return i18n.t('computers.list.noLink.title');
  for (const link of links) {
    const failure = getLinkFailure(link);
    if (failure) return i18n.t(`computers.linkFailures.${failure}`, { name: link.name });
  }
  if (computers.length === 0) return i18n.t('computers.list.noComputers.title');
  const runningCount = filterByState(computers, 'running').length;
  const problemCount = countTone(stateTones, 'danger');
  return joinDetails(
    i18n.t('computers.teamCard.running', { total: runningCount }),
    problemCount > 0 ? i18n.t('computers.teamCard.attention', { count: problemCount }) : null,
  );
}

export function TeamComputersCard({ teamId }: TeamComputersCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { data: list, isLoading } = useComputerList(teamId);
  const computers = list?.computers ?? [];
  const problemIds = getProblemIds(computers, useOpenAlerts());
  const stateTones = computers.map(({ id, state }) =>
    problemIds.has(id) ? 'danger' : STATE_TONES[state],
  );
  const segments = SEGMENTS.map(({ tone, color }) => ({
    color,
    count: countTone(stateTones, tone),
  })).filter(segment => segment.count > 0);

  return (
    <PressableCard
      style={styles.card}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Computers', params: { teamId } }, { pop: true })
      }
    >
      <ListRow
        leading={!isLargeText && <IconTile icon={Monitor} />}
        title={
          computers.length > 0
            ? t('computers.teamCard.count', { count: computers.length })
            : t('computers.teamCard.title')
        }
        subtitle={list && formatListSummary(list, stateTones)}
        hasChevron
      />
      {(isLoading || segments.length > 0) && (
        <Row style={styles.bar}>
          {isLoading && <Skeleton height={6} />}
          {segments.map(({ color, count }) => (
            <View
              key={color}
              style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
            />
          ))}
        </Row>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  bar: { gap: 3, paddingTop: 2, paddingBottom: spacing.md },
  segment: { height: 6, minWidth: 6, borderRadius: radius.full },
});
