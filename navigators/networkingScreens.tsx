import type { EventParams } from './types';

export type NetworkingParamList = {
  MyBadge: EventParams;
  AttendeeProfile: EventParams & { userId: string };
  Connections: EventParams;
  Challenges: EventParams;
  ConsoleMembers: EventParams;
  ConsoleChallenges: EventParams;
  ConsoleDrawings: EventParams;
};

export const networkingScreens = <></>;

export const networkingStaffScreens = <></>;

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function NetworkingListeners() {
  return null;
}
