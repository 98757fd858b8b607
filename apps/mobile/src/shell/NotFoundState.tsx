import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '@wardroom/design';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type NotFoundStateProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;

/** Fills a pushed screen whose record no longer exists. */
export function NotFoundState(props: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props} tone="muted">
      <Button label={t('common.close')} variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
