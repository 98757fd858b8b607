import { Card, Column, ConfirmSheet, MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MONOSPACE_STYLE } from './LinkSteps';

interface CertificateSheetProps {
  /** Null closes the sheet. */
  fingerprint: string | null;
  isLoading: boolean;
  onConfirm: (fingerprint: string) => void;
  onClose: () => void;
}

const EIGHT_BYTES_PATTERN = /(\w\w:){7}\w\w/g;

export function CertificateSheet({
  fingerprint,
  onConfirm,
  ...sheetProps
}: CertificateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={fingerprint !== null}
      icon={ShieldAlert}
      title={t('providers.certificate.title')}
      message={t('providers.certificate.message')}
      confirmLabel={t('providers.certificate.confirm')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => fingerprint && onConfirm(fingerprint)}
    >
      <Card>
        <Column gap="sm" align="center">
          <Text
            variant="caption"
            weight="semibold"
            color="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('providers.certificate.fingerprint')}
          </Text>
          <Text selectable maxFontSizeMultiplier={1.2} style={MONOSPACE_STYLE}>
            {fingerprint?.match(EIGHT_BYTES_PATTERN)?.join('\n')}
          </Text>
        </Column>
      </Card>
    </ConfirmSheet>
  );
}
