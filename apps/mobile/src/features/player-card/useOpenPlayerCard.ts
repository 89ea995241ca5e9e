import { useNavigation } from '@react-navigation/native';
import type { GameRef } from '../../api/apiClient';

/** The route carries only ids, so no result stays in the navigation state after "Cover again". */
export function useOpenPlayerCard({ leagueId, id }: GameRef): (playerId: string) => void {
  const navigation = useNavigation();
  return (playerId) => navigation.navigate('PlayerCard', { game: { leagueId, id }, playerId });
}
