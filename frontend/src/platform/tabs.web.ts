import type { OtherTabs } from './types';

export function otherTabs(name: string): OtherTabs {
  const channel = new BroadcastChannel(name);
  return {
    // Plain http has no locks. Two tabs may then send the same write, which its id still makes one record.
    alone: async (work) => ('locks' in navigator ? navigator.locks.request(name, work) : work()),
    tell: () => channel.postMessage(null),
    hear(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
