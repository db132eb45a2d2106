/** How far a guardian sees and speaks, today included. */
export const FAMILY_DAYS = 35;

export const CODE_DIGITS = 6;
