import { createEvent, signInAs } from '../../support/api';

const temporaryEventIds = [];

/** An event for one screenshot, so that the demo convention stays unchanged for the others. */
export async function createTemporaryEvent() {
  const staff = await signInAs('demo-theo');
  const event = await createEvent(staff, { drawingThreshold: 50 });
  temporaryEventIds.push(event.id);
  return { event, staff };
}

export async function deleteTemporaryEvents() {
  const staff = await signInAs('demo-theo');
  for (const eventId of temporaryEventIds.splice(0)) {
    await staff.call('DELETE', `/events/${eventId}`);
  }
}
