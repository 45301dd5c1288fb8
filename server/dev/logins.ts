/** The members that the fake identity provider offers. The first is the app's fixed test user. */
export const DEMO_LOGINS = {
  onSite: { subject: 'demo-marcus', name: 'Marcus Reed', description: 'On site, checked in' },
  secondOnSite: { subject: 'demo-andre', name: 'Andre Bell', description: 'On site, checked in' },
  remote: { subject: 'demo-jose', name: 'José Martínez', description: 'Attending remotely' },
  staff: { subject: 'demo-theo', name: 'Theo Lindqvist', description: 'Staff' },
  newMember: {
    subject: 'demo-sam',
    name: 'Sam Ellison',
    description: 'New member, no profile yet',
  },
};

export const DEMO_EVENT_CODES = { convention: 'GRAND7', academy: 'ACADMY' };
