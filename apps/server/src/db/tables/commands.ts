export type CommandsTables = object;
