import { ListGroup, Screen, ScreenBody, spacing } from '@wardroom/design';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DescriptionRow } from '../account/personal-data/DescriptionRow';
import { ScreenHeader } from '../shell/ScreenHeader';
import { ScreenIntro } from '../shell/ScreenIntro';

const TOPICS = [
  { name: 'encryption', icon: Lock, tone: 'success' },
  { name: 'operator', icon: Server, tone: 'warning' },
  { name: 'visibility', icon: Eye, tone: 'accent' },
  { name: 'ai', icon: Sparkles, tone: 'accentSecondary' },
  { name: 'device', icon: Smartphone, tone: 'accent' },
  { name: 'notifications', icon: Bell, tone: 'warning' },
  { name: 'logs', icon: ScrollText, tone: 'muted' },
  { name: 'controls', icon: SlidersHorizontal, tone: 'success' },
  { name: 'compliance', icon: Scale, tone: 'muted' },
] as const;

export function DataHandlingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody contentContainerStyle={styles.body}>
        <ScreenIntro
          title={t('account.dataHandling.title')}
          message={t('account.dataHandling.message')}
        />
        <ListGroup>
          {TOPICS.map(({ name, ...tile }) => (
            <DescriptionRow
              key={name}
              {...tile}
              {...t(`account.dataHandling.topics.${name}`, { returnObjects: true })}
            />
          ))}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl } });
