/** Safari gives motion only after a tap and a prompt, which the user may refuse. */
export type SensorAccess = 'absent' | 'needsTap' | 'denied' | 'present';
