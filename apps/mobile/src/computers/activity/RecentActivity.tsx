import { useNavigation } from '@react-navigation/native';
import { ListGroup, spacing, Text, TextButton } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityRow } from './ActivityRow';
import { useActivity } from './use-activity';

const RECENT_ENTRY_COUNT = 3;

export function RecentActivity({ computerId }: { computerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activity = useActivity(computerId).data;
  if (!activity) return null;
  return (
    <ListGroup
      title={t('computers.activity.title')}
      accessory={
        activity.length > 0 && (
          <TextButton
            label={t('computers.activity.seeAll')}
            onPress={() => navigation.navigate('ComputerActivity', { computerId })}
          />
        )
      }
    >
      {activity.slice(0, RECENT_ENTRY_COUNT).map(entry => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
      {activity.length === 0 && (
        <Text variant="caption" color="muted" align="center" style={styles.empty}>
          {t('computers.activity.empty')}
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.lg } });
