import type { en } from './en';

type RequiredKey<Key> = Key extends `${string}_one`
  ? never
  : Key extends `${infer Stem}_other`
    ? Stem
    : Key;

type Wording<English> = English extends string
  ? string
  : { [Key in keyof English as RequiredKey<Key>]: Wording<English[Key]> } & Partial<
      Record<Extract<keyof English, `${string}_one`>, string>
    >;

/**
 * Every key of the English catalogue. `stops_other` is written `stops`, which i18next uses for any
 * count, so `stops_one` is needed only where the language words it differently.
 */
export type Translation = Wording<typeof en>;
