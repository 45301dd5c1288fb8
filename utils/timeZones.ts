// Hermes has no Intl.supportedValuesOf, so the list of zones comes from a package.
import { rawTimeZones } from '@vvo/tzdb';

/** The package folds these into another zone's group, where a search for the city would miss them. */
const GROUPED_US_ZONES = [
  'America/Boise',
  'America/Detroit',
  'America/Indiana/Indianapolis',
  'America/Kentucky/Louisville',
];

/** "New York" for "America/New_York" */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Every zone as a picker option: `preferredTimeZone` first, then the United States, then the rest. */
export function listTimeZoneOptions(preferredTimeZone: string) {
  const usZones = rawTimeZones.filter(({ countryCode }) => countryCode === 'US');
  const zones = [...usZones, ...rawTimeZones];
  const names = new Set([
    preferredTimeZone,
    ...usZones.map(({ name }) => name),
    ...GROUPED_US_ZONES,
    ...rawTimeZones.map(({ name }) => name),
  ]);
  return [...names].map((value) => {
    const zone = zones.find(({ group }) => group.includes(value));
    const description = zone && `${zone.alternativeName} · ${zone.mainCities.join(', ')}`;
    return { value, label: formatTimeZoneName(value), description };
  });
}
