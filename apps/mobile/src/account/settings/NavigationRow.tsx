import { useNavigation } from '@react-navigation/native';
import { ListRow, type ListRowProps } from '@wardroom/design';
import type { ReactElement } from 'react';

interface NavigationRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  route:
    | 'BlockedPeople'
    | 'DataHandling'
    | 'Devices'
    | 'ExportData'
    | 'MyContactLink'
    | 'NotificationSettings';
}

export function NavigationRow({ route, ...rowProps }: NavigationRowProps): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...rowProps} hasChevron onPress={() => navigation.navigate(route)} />;
}
