import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/account';
import type { ClubSection } from '@/navigation';

/** Makes a club the active one and shows it, with nothing to go back to. */
export function useOpenClub(): (clubId: string, section: ClubSection) => void {
  const [navigation, { switchClub }] = [useNavigation(), useAccount()];
  return (clubId, section) => {
    switchClub(clubId);
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Club', params: { section } } }] });
  };
}
