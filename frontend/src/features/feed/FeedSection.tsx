export function FeedSection(): null {
  return null;
}
