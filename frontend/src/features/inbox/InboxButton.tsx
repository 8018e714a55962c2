import { inboxApi } from '@club/core/contract/inbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRead } from '@/api';
import { IconButton } from '@/ui';

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  const count = useRead(inboxApi.unread, {}).data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      hue="blue"
      count={count}
      label={count > 0 ? `Inbox, ${count} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
