import { useMutation } from '@tanstack/react-query';
import { removeProviderLinkEndpoint, type ProviderLink } from '@wardroom/contracts/computers';
import { IconButton, MenuSheet, useShowToast } from '@wardroom/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services/context';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { computerQueryKeys } from '../query-keys';

interface LinkMenuProps {
  teamId: string;
  link: ProviderLink;
}

export function LinkMenu({ teamId, link }: LinkMenuProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | null>(null);
  const removal = useMutation({
    mutationFn: () =>
      api.request(removeProviderLinkEndpoint, { params: { teamId, linkId: link.id } }),
    async onSuccess() {
      await refreshQueries(queryClient, computerQueryKeys.all);
      showToast(t('providers.remove.done'));
    },
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={link.name}
        items={[
          {
            icon: Unplug,
            label: t('providers.remove.label'),
            isDestructive: true,
            onPress: () => setOpenSheet('removal'),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmMutationSheet
        mutation={removal}
        isOpen={openSheet === 'removal'}
        isDestructive
        icon={Unplug}
        title={t('providers.remove.title', { name: link.name })}
        message={t('providers.remove.message')}
        confirmLabel={t('providers.remove.label')}
        onConfirm={removal.mutate}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
