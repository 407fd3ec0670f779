import { addDays, type Day } from '@jipkkachi/core';
import { StandInFeed } from '../feed/standInFeed.ts';
import { morningOf, type Release } from './market.ts';

/** A stand-in feed that shows the sample market as of some morning. */
export class SampleFeed extends StandInFeed {
  private awaitingCancellation: Release[] = [];
  private nextMorning: Day | undefined;

  /** `since` is the first morning to release, if none was released yet. */
  releaseThrough(day: Day, since: Day = day): void {
    for (
      this.nextMorning ??= since;
      this.nextMorning <= day;
      this.nextMorning = addDays(this.nextMorning, 1)
    ) {
      const releases = morningOf(this.nextMorning);
      this.add(...releases.map(({ filing }) => filing));
      this.awaitingCancellation.push(
        ...releases.filter(({ cancelledOn }) => cancelledOn),
      );
    }
    const isDue = ({ cancelledOn = day }: Release): boolean =>
      cancelledOn <= day;
    for (const { filing } of this.awaitingCancellation.filter(isDue))
      this.cancel(filing);
    this.awaitingCancellation = this.awaitingCancellation.filter(
      release => !isDue(release),
    );
  }
}
