// Hermes has no Intl.supportedValuesOf, so the list of zones comes from a package.
import { rawTimeZones } from '@vvo/tzdb';

/** "New York" for "America/New_York" */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Every zone as a picker option: `preferredTimeZone` first, then the United States, then the rest. */
export function listTimeZoneOptions(preferredTimeZone: string) {
  const zones = [
    ...rawTimeZones.filter(({ countryCode }) => countryCode === 'US'),
    ...rawTimeZones.filter(({ countryCode }) => countryCode !== 'US'),
  ];
  const names = new Set([preferredTimeZone, ...zones.map(({ name }) => name)]);
  return [...names].map((value) => {
    const zone = zones.find(({ group }) => group.includes(value));
    const description = zone && `${zone.alternativeName} · ${zone.mainCities.join(', ')}`;
    return { value, label: formatTimeZoneName(value), description };
  });
}
