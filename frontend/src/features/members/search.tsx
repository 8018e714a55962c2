import type { Membership } from '@club/core/contract/clubs';
import type { ReactElement } from 'react';
import { Input } from '@/ui';

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Those whose name or address has every typed word, in any letter case and with or without accents. */
export function matching(members: Membership[], typed: string): Membership[] {
  const words = plain(typed).split(/\s+/);
  return members.filter(({ name, email }) => words.every((word) => plain(`${name} ${email ?? ''}`).includes(word)));
}

export function MemberSearch({ value, onChange }: { value: string; onChange: (typed: string) => void }): ReactElement {
  return (
    <Input
      hideLabel
      label="Search members"
      placeholder="Search members"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
    />
  );
}
