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
  type Tone,
} from '@wardroom/design';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { STATE_TONES } from './StateChip';
import { useComputerList } from './use-computer-list';

interface TeamComputersCardProps {
  teamId: string;
}

const SEGMENT_TONES: Tone[] = ['success', 'warning', 'danger', 'muted'];

function countTone(stateTones: Tone[], tone: Tone): number {
  return stateTones.filter(stateTone => stateTone === tone).length;
}

function formatListSummary({ links, computers }: ComputerList, stateTones: Tone[]): string {
  if (links.length === 0) return i18n.t('computers.list.noLink.title');
  const { name = '', failureReason } = links.find(link => link.failureReason) ?? {};
  if (failureReason) return i18n.t(`computers.linkFailures.${failureReason}`, { name });
  if (computers.length === 0) return i18n.t('computers.list.noComputers.title');
  const running = i18n.t('computers.teamCard.running', { total: countTone(stateTones, 'success') });
  const errorCount = countTone(stateTones, 'danger');
  return errorCount > 0
    ? `${running} · ${i18n.t('computers.teamCard.attention', { count: errorCount })}`
    : running;
}

export function TeamComputersCard({ teamId }: TeamComputersCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { data: list, isLoading } = useComputerList(teamId);
  const computers = list?.computers ?? [];
  const stateTones = computers.map(({ state }) => STATE_TONES[state]);
  const segments = SEGMENT_TONES.map(tone => ({
    tone,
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
          {segments.map(({ tone, count }) => (
            <View
              key={tone}
              style={[
                styles.segment,
                { flex: count, backgroundColor: colors[tone === 'muted' ? 'border' : tone] },
              ]}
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
