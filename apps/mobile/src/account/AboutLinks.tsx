import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOperatorLinksEndpoint } from '@wardroom/contracts/account';
import {
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  spacing,
  TextButton,
  typography,
  useShowToast,
  type IconGlyph,
} from '@wardroom/design';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../services/context';
import { NavigationRow } from './settings/NavigationRow';

interface OperatorLink {
  title: string;
  icon: IconGlyph;
  onPress: () => void;
}

const OPERATOR_LINKS = [
  { name: 'privacyPolicyUrl', icon: FileLock },
  { name: 'termsUrl', icon: FileText },
  { name: 'supportUrl', icon: LifeBuoy },
] as const;

/** The links that the operator has configured. */
function useOperatorLinks(): OperatorLink[] {
  const { t } = useTranslation();
  const { api, capabilities } = useServices();
  const showToast = useShowToast();
  const { data: urls } = useQuery({
    queryKey: ['operatorLinks'],
    queryFn: () => api.request(getOperatorLinksEndpoint),
    staleTime: Infinity,
  });

  function openLink(url: string): void {
    // A phone without a mail app cannot open a mailto: URL.
    capabilities.links.openUrl(url).catch(() => {
      capabilities.copyText(url.replace(/^mailto:/, ''));
      showToast(t('account.about.linkCopied'), 'accent');
    });
  }

  return OPERATOR_LINKS.flatMap(({ name, icon }) => {
    const url = urls?.[name];
    return url ? [{ title: t(`account.about.${name}`), icon, onPress: () => openLink(url) }] : [];
  });
}

/** For Sign-in. */
export function AboutLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operatorLinks = useOperatorLinks();
  return (
    <Column gap="xl" style={styles.links}>
      <TextButton
        label={t('account.dataHandling.title')}
        onPress={() => navigation.navigate('DataHandling')}
      />
      <Row gap="xl" justify="center" style={styles.operatorLinks}>
        {operatorLinks.map(({ title, onPress }) => (
          <TextButton key={title} tone="muted" label={title} onPress={onPress} />
        ))}
      </Row>
    </Column>
  );
}

/** The same links, for Settings. */
export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const operatorLinks = useOperatorLinks();
  return (
    <ListGroup title={t('account.about.title')}>
      <NavigationRow
        route="DataHandling"
        icon={ShieldCheck}
        title={t('account.about.dataHandling')}
      />
      {operatorLinks.map(link => (
        <ListRow
          key={link.title}
          {...link}
          role="link"
          trailing={<Icon glyph={ArrowUpRight} size={18} color="muted" />}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: spacing.md },
  // Reserves the line, so that nothing moves when the links arrive.
  operatorLinks: { flexWrap: 'wrap', minHeight: typography.caption.lineHeight },
});
