const SCENARIOS = [
  'demo',
  'first-launch',
  'permission-denied',
  'read-only',
  'service-errors',
  'large-dataset',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

export function parseScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) throw new Error(`scenario=${name} is not one of ${SCENARIOS.join(', ')}`);
  return scenario;
}

/** What the device would remember across a restart, such as a granted permission. */
export interface DeviceMemory {
  readonly read: <Value>(key: string) => Value | undefined;
  readonly write: (key: string, value: unknown) => void;
}

/** What every stand-in is built from, in the browser preview and in Jest alike. */
export interface StandInOptions {
  readonly scenario: Scenario;
  readonly getCurrentTime: () => Date;
  readonly memory: DeviceMemory;
}

export function isFreshInstall(scenario: Scenario): boolean {
  return scenario === 'first-launch' || scenario === 'permission-denied';
}
