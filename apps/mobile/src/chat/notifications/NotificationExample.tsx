import { ListGroup, ListRow, Logo } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface NotificationExampleProps {
  hasPreview: boolean;
}

export function NotificationExample({ hasPreview }: NotificationExampleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('chat.notifications.example')}>
      <ListRow
        leading={<Logo size={40} />}
        title={t('chat.notifications.exampleTitle')}
        subtitle={
          hasPreview
            ? t('chat.notifications.exampleBody')
            : t('chat.notifications.newMessages', { count: 1 })
        }
      />
    </ListGroup>
  );
}
