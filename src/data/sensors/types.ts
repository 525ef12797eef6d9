import type { Reading } from '@core/attitude/reading';

/** Safari gives motion only after a tap and a prompt, which the user may refuse. */
export type SensorAccess = 'absent' | 'needsTap' | 'denied' | 'present';

/** `isFallback`: the system gave no attitude, so this one is from raw gravity and magnetism. */
export type ReadingListener = (reading: Reading, isFallback?: boolean) => void;
