export function EventsSection(): null {
  return null;
}
