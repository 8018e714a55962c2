import { ROLE_NAMES } from '@club/core/club/roles';
import type { Group, Membership } from '@club/core/contract/clubs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHoldsRank, useMe } from '@/account';
import { Avatar, Badge, dotted, Row, RowCard } from '@/ui';

export const groupNamesOf = ({ groupIds }: Membership, groups: Group[]): string =>
  dotted(...groups.filter((group) => groupIds.includes(group.id)).map((group) => group.name)) || 'No group';

export function MemberRow({ member, groups }: { member: Membership; groups: Group[] }): ReactElement {
  const [navigation, me, isAdmin] = [useNavigation(), useMe(), useHoldsRank('admin')];
  const { userId, name, role, alsoCoaches } = member;
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={userId === me.id ? `${name} (you)` : name}
      meta={groups.length > 0 ? groupNamesOf(member, groups) : undefined}
      onPress={isAdmin ? () => navigation.navigate('Member', { userId }) : undefined}
    >
      {role !== 'athlete' && (
        <Row gap="xs" wrap>
          {role === 'admin' && <Badge hue="violet" label={ROLE_NAMES.admin} />}
          {(role === 'coach' || alsoCoaches) && <Badge hue="green" label={ROLE_NAMES.coach} />}
        </Row>
      )}
    </RowCard>
  );
}
