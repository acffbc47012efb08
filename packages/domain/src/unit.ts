export interface Unit {
  id: string;
  name: string;
  parentUnitId: string | null;
  /** An IANA name. It decides when the unit's day begins. */
  timeZone: string;
}
