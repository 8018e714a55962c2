export function NoClubScreen(): null {
  return null;
}
