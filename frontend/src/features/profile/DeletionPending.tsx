export function DeletionPending(): null {
  return null;
}
