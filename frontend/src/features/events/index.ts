export { eventsScreens } from './screens';
export { EventsSection } from './EventsSection';
