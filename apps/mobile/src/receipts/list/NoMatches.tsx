import { Button, Column, IntroIcon, spacing, Text } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReceiptFilter } from '../receipt-filter';

export function NoMatches({ isSearch }: { isSearch: boolean }): ReactElement {
  const { t } = useTranslation();
  const [, updateFilter] = useReceiptFilter();
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IntroIcon icon={SearchX} tone="muted" />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {t(isSearch ? 'receipts.search.noMatches' : 'receipts.list.noMatches')}
        </Text>
        <Text color="muted" align="center">
          {t(isSearch ? 'receipts.search.hint' : 'receipts.list.noMatchesMessage')}
        </Text>
      </Column>
      {!isSearch && (
        <Button
          label={t('receipts.list.clearFilters')}
          variant="secondary"
          isCompact
          onPress={() => updateFilter({ month: null, category: null })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xl } });
