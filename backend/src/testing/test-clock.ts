import { add, type Duration } from 'date-fns';
import { Clock } from '../clock.ts';

export const TEST_START_TIME = new Date('2027-01-11T12:00:00.000Z');

/** Stands still until a test moves it. */
export class TestClock extends Clock {
  private time = TEST_START_TIME;

  override now(): Date {
    return new Date(this.time);
  }

  set(time: Date | string): void {
    this.time = new Date(time);
  }

  /** Days are 24 hours long here, whatever the machine's zone does. */
  advance({
    days = 0,
    hours = 0,
    ...rest
  }: Pick<Duration, 'days' | 'hours' | 'minutes' | 'seconds'>): void {
    this.time = add(this.time, { hours: days * 24 + hours, ...rest });
  }
}
