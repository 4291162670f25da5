export function useLocalReminders(): void {}
