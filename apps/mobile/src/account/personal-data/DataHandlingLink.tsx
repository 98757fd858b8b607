import { useNavigation } from '@react-navigation/native';
import { spacing, TextButton } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function DataHandlingLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <TextButton
        label={t('account.dataHandling.title')}
        onPress={() => navigation.navigate('DataHandling')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: spacing.md } });
