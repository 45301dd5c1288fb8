import type { EventParams } from './types';

export type LiveParamList = {
  PageComments: EventParams & { pageId: string };
  Surveys: EventParams;
  BlockedMembers: undefined;
  Moderation: EventParams;
  ConsolePolls: EventParams;
  ConsoleSurveys: EventParams;
};

export const liveScreens = <></>;

export const liveStaffScreens = <></>;

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function LiveListeners() {
  return null;
}
