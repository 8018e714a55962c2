export function RankingsSection(): null {
  return null;
}
