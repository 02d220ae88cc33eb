import type { Clock } from '@mesura/server/http/services';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `instant`. */
  set(instant: Date | string): void;
  /** Returns to the system time. */
  reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedInstant: Date | string | undefined;
  return {
    now: () => new Date(fixedInstant ?? Date.now()),
    set(instant) {
      fixedInstant = instant;
    },
    reset() {
      fixedInstant = undefined;
    },
  };
}
