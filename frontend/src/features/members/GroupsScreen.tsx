import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGroups, useHoldsRank, useMembers } from '@/account';
import { Button, counted, DetailScreen, EmptyState, IconTile, Loaded, RowCard } from '@/ui';
import { Unavailable } from './Unavailable';

export function GroupsScreen(): ReactElement {
  const [navigation, query, members] = [useNavigation(), useGroups(), useMembers().data];
  if (!useHoldsRank('admin')) return <Unavailable title="Groups" query={query} />;
  const add = <Button kind="solid" icon="add" label="New group" onPress={() => navigation.navigate('GroupEditor')} />;
  return (
    <DetailScreen narrow title="Groups" footer={add}>
      <Loaded query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title="No groups yet"
              message="A group gets its own plan, events and rankings."
            />
          ) : (
            groups.map(({ id, name }) => (
              <RowCard
                key={id}
                leading={<IconTile icon="people-outline" />}
                title={name}
                meta={members && counted(members.filter((member) => member.groupIds.includes(id)).length, 'member')}
                onPress={() => navigation.navigate('GroupEditor', { id })}
              />
            ))
          )
        }
      </Loaded>
    </DetailScreen>
  );
}
