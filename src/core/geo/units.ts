export const M_PER_FOOT = 0.3048;
export const M_PER_MILE = 1609.344;
