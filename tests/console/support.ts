import { EVENT, STAFF_PROFILE } from '@/dev/fixtures/core';
import { renderScreen } from '../support/renderApp';

export const STAFF_EVENT = { ...EVENT, code: 'GRAND7' };

export function renderStaffScreen(name, fixtures = {}, params = {}, options = {}) {
  return renderScreen(name, {
    ...options,
    params,
    fixtures: { getProfile: STAFF_PROFILE, listEvents: { items: [STAFF_EVENT] }, ...fixtures },
  });
}
