export type BackgroundService = Record<string, never>;
