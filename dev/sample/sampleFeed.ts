import { addDays, type Day } from '@jipkkachi/core';
import { StandInFeed } from '../feed/standInFeed.ts';
import { morningOf, type Release } from './market.ts';

/** A stand-in feed that shows the sample market as of some morning. */
export class SampleFeed extends StandInFeed {
  /** The first morning that is not released yet. */
  nextMorning: Day = '9999-12-31';
  private awaitingCancellation: Release[] = [];

  releaseThrough(day: Day, volume = 1): void {
    while (this.nextMorning <= day) {
      const releases = morningOf(this.nextMorning, volume);
      this.add(...releases.map(({ filing }) => filing));
      this.awaitingCancellation.push(
        ...releases.filter(({ cancelledOn }) => cancelledOn),
      );
      this.nextMorning = addDays(this.nextMorning, 1);
    }
    const isDue = ({ cancelledOn = day }: Release): boolean =>
      cancelledOn <= day;
    for (const { filing } of this.awaitingCancellation.filter(isDue)) {
      this.cancel(filing);
    }
    this.awaitingCancellation = this.awaitingCancellation.filter(
      release => !isDue(release),
    );
  }
}
