import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenName } from '@/navigation';
import { ListRow } from './Card';
import { IconTile, type IconName } from './Icon';

interface ScreenLink {
  screen: { [Name in ScreenName]: undefined extends ReactNavigation.RootParamList[Name] ? Name : never }[ScreenName];
  icon: IconName;
  title: string;
  meta: string;
}

/** Rows for a card, each opening a screen that needs no params. */
export function ScreenLinks({ links }: { links: readonly ScreenLink[] }): ReactNode {
  const navigation = useNavigation();
  return links.map(({ screen, icon, ...row }) => (
    <ListRow
      key={screen}
      {...row}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate(screen as never)}
    />
  ));
}
