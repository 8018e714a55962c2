export const ROLES = ['athlete', 'coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = { athlete: 'Athlete', coach: 'Coach', admin: 'Admin' };

export interface Standing {
  role: Role;
  coaches: boolean;
}

/** Staff plan, mark opinions and run events. Only those who coach see athletes' training data. */
export type Rank = 'member' | 'staff' | 'coach' | 'admin';

export function holdsRank({ role, coaches }: Standing, rank: Rank): boolean {
  return { member: true, staff: role !== 'athlete', coach: coaches, admin: role === 'admin' }[rank];
}
