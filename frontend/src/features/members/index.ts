export { membersScreens } from './screens';
export { MembersSection } from './MembersSection';
