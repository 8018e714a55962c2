import { rankingChoice, type RankingChoice } from '@club/core/contract/rankings';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useGroups } from '@/account';

export type ChoiceParams = Partial<Record<keyof RankingChoice, string>>;

export interface Choosing {
  choice: RankingChoice;
  change: (changes: Partial<RankingChoice>) => void;
}

export const asParams = (choice: Partial<RankingChoice>): ChoiceParams =>
  Object.fromEntries(Object.entries(choice).map(([name, value]) => [name, value ? String(value) : undefined]));

/** The chosen table lives in the screen's address, so that a reload or a link brings the same one. */
export function useChoice(): Choosing {
  const navigation = useNavigation<{ setParams(params: ChoiceParams): void }>();
  const choice = rankingChoice.safeParse(useRoute().params ?? {}).data ?? rankingChoice.parse({});
  // The group may have been deleted, or belong to the club that was active before.
  const groupIsGone = useGroups().data?.every((group) => group.id !== choice.groupId);
  return {
    choice: groupIsGone ? { ...choice, groupId: undefined } : choice,
    change: (changes) => navigation.setParams(asParams(changes)),
  };
}
