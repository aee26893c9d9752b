export function useHolidaySync(): void {}
