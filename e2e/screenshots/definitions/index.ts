import type { ScreenDefinition } from '../support/screenDefinition';
import { contentDefinitions } from './content';
import { coreDefinitions } from './core';
import { liveDefinitions } from './live';
import { networkingDefinitions } from './networking';

export const DEFINITIONS: ScreenDefinition[] = [
  ...coreDefinitions,
  ...contentDefinitions,
  ...networkingDefinitions,
  ...liveDefinitions,
];

export const getRouteName = ({ screen, tab }: ScreenDefinition) => screen ?? tab;

/** The first definition of each route. The others show the same screen after an interaction. */
export const ROUTE_DEFINITIONS = DEFINITIONS.filter(
  (definition) =>
    getRouteName(definition) &&
    definition === DEFINITIONS.find((other) => getRouteName(other) === getRouteName(definition)),
);
