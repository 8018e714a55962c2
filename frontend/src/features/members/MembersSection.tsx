export function MembersSection(): null {
  return null;
}
