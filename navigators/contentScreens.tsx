import type { EventParams } from './types';

export type ContentParamList = {
  Notifications: EventParams;
  Sponsors: EventParams;
  Pages: EventParams;
  Maps: EventParams;
  Guides: EventParams;
  ConsoleAnnouncements: EventParams;
  AnnouncementForm: EventParams;
  ConsoleSponsors: EventParams;
  ConsolePages: EventParams;
  ConsoleDocuments: EventParams;
};

export const contentScreens = <></>;

export const contentStaffScreens = <></>;

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function ContentListeners() {
  return null;
}
