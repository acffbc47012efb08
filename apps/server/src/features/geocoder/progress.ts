/** Hears which step of an import is running, and what share of it is done, from 0 to 1. */
export type Progress = (step: string, share: number) => void;

export const unwatched: Progress = () => undefined;
