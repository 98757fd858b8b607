import { PROVIDER_KINDS, type ProviderKind } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useCopyText } from '../../shell/use-copy-text';

export const MONOSPACE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const NUMBER_SIZE = 22;
/** Cuts a line in half, which shows that the text scrolls. */
const CODE_MAX_HEIGHT = 144;

/** How to create credentials with the least privileges. */
export function LinkSteps({ kind }: { kind: ProviderKind }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { privileges } = PROVIDER_KINDS[kind];
  const steps: readonly string[] = t(`providers.kinds.${kind}.steps`, { returnObjects: true });
  return (
    <Card>
      <Column gap="md">
        {steps.map((step, index) => (
          <Column key={step} gap="sm">
            <Row gap="md" align="flex-start">
              <View style={styles.number}>
                <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1}>
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.step}>{step}</Text>
            </Row>
            {index === 0 && privileges !== undefined && <CopyableCode code={privileges} />}
          </Column>
        ))}
      </Column>
    </Card>
  );
}

function CopyableCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Row align="flex-start" style={styles.code}>
      <ScrollView
        nestedScrollEnabled
        style={styles.codeViewport}
        contentContainerStyle={styles.codeContent}
      >
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[MONOSPACE_STYLE, styles.codeText]}
        >
          {code}
        </Text>
      </ScrollView>
      <IconButton
        icon={Copy}
        color="accent"
        label={t('providers.form.copy')}
        onPress={() => copyText(code)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSubtle,
  },
  step: { flex: 1 },
  code: { borderRadius: radius.field, backgroundColor: colors.background },
  codeViewport: { flex: 1, maxHeight: CODE_MAX_HEIGHT },
  codeContent: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  codeText: { fontSize: 12 },
}));
