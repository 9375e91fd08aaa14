/** Runs jobs one at a time, in the order asked. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  /** How many jobs wait behind the running one. */
  waiting = 0;

  take<Result>(job: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    const result = this.last.then(() => {
      this.waiting--;
      return job();
    });
    this.last = result.catch(() => undefined);
    return result;
  }
}
