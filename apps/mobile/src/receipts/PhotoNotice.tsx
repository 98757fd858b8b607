import { Column, Icon, Text, Touchable, type TouchableProps } from '@wardroom/design';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface PhotoNoticeProps extends Pick<TouchableProps, 'style'> {
  status: 'offline' | 'failed';
  hasText: boolean;
  onRetry: () => void;
}

const ICONS_BY_STATUS = { offline: CloudOff, failed: ImageOff };

/** Replaces a photo that is not cached and could not be downloaded. */
export function PhotoNotice({ status, hasText, onRetry, style }: PhotoNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`receipts.photo.${status}`);
  const hint = t(`receipts.photo.${status}Hint`);
  return (
    <Touchable aria-label={title} accessibilityHint={hint} onPress={onRetry} style={style}>
      <Icon glyph={ICONS_BY_STATUS[status]} color="muted" size={hasText ? 28 : 20} />
      {hasText && (
        <Column>
          <Text weight="semibold" align="center">
            {title}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {hint}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}
