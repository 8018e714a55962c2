import type { OtherTabs } from './types';

/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export const otherTabs = (_name: string): OtherTabs => ({
  alone: (work) => work(),
  tell: () => {},
  hear: () => () => {},
});
