import { setTimeout } from 'node:timers/promises';

/** SQLite keeps no queue for its write lock, so the server gets it only if long work leaves it free. */
export const pauseForDoors = () => setTimeout(3);
