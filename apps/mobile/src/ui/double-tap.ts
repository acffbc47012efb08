/** A second tap this soon is a slip, easily made in gloves. */
export const doubleTapMs = 600;
