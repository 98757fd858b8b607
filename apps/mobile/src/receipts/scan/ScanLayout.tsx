import {
  Card,
  Column,
  createThemedStyles,
  IconTile,
  Meter,
  radius,
  Row,
  Screen,
  ScreenFooter,
  spacing,
  Spinner,
  Text,
} from '@wardroom/design';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { AttachmentSource } from '../../attachments/attachment-paths';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { ScanLine } from './ScanLine';

interface ScanLayoutProps {
  /** Null for a PDF that has no rendered page yet, and for a photo that is not downloaded yet. */
  image: AttachmentSource | null;
  fileName?: string;
  step?: 'uploading' | 'reading';
  /** From 0 to 1. */
  progress?: number;
  /** The footer's content. */
  children: ReactNode;
}

/** The Scan receipt screen: the image, with the current step over it. */
export function ScanLayout({
  image,
  fileName,
  step,
  progress,
  children,
}: ScanLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri } = useAttachmentUri(image);
  return (
    <Screen>
      <ScreenHeader title={t('receipts.scan.title')} />
      <View style={styles.frame}>
        {uri !== undefined && (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
        {image === null && (
          <Column gap="md" align="center" justify="center" style={styles.document}>
            <IconTile icon={FileText} tone="accentSecondary" size={72} />
            <Text variant="heading" align="center">
              {fileName}
            </Text>
          </Column>
        )}
        {step !== undefined && (
          <View style={styles.overlay}>
            {step === 'reading' && <ScanLine />}
            <Card accessible role="progressbar" aria-live="polite" style={styles.status}>
              <Row gap="sm" justify="center">
                <Spinner size={18} color="accent" />
                <Text variant="heading">{t(`receipts.statuses.${step}`)}</Text>
              </Row>
              {progress !== undefined && <Meter percent={progress * 100} />}
            </Card>
          </View>
        )}
      </View>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    margin: spacing.lg,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  document: { ...StyleSheet.absoluteFill, padding: spacing.xl },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  status: { gap: spacing.md, margin: spacing.lg, paddingHorizontal: spacing.xl },
}));
