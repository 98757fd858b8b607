import { Screen } from '@wardroom/design';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkForm } from '../computers/link/LinkForm';
import { LinkMenu } from '../computers/link/LinkMenu';
import { useComputerList } from '../computers/use-computer-list';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function LinkProviderScreen({
  route: { params },
  navigation,
}: ScreenProps<'LinkProvider'>): ReactElement {
  const { t } = useTranslation();
  const { teamId, linkId } = params;
  const query = useComputerList(teamId);
  const links = query.data?.links;
  const link = links?.find(({ id }) => id === linkId);
  const kind = link?.kind ?? params.kind;
  const isRemoved = links !== undefined && !kind;

  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  const header = (
    <ScreenHeader
      title={linkId ? link?.name : t('providers.add')}
      subtitle={kind && t(`providers.kinds.${kind}.title`)}
    >
      {link && <LinkMenu teamId={teamId} link={link} />}
    </ScreenHeader>
  );
  return (
    <Screen>
      {links && kind ? (
        <LinkForm
          header={header}
          teamId={teamId}
          kind={kind}
          links={links}
          link={link}
          // A new link also closes Provider accounts, so that its computers are seen.
          onSaved={() => navigation.pop(link ? 1 : 2)}
        />
      ) : (
        <>
          {header}
          <QueryFallback query={query} />
        </>
      )}
    </Screen>
  );
}
