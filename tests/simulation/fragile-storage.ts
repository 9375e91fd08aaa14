import { memoryStore } from '../support/headless-device';
import { nodeDriver } from '../support/node-driver';

/** A device's storage that can lose power before or after any one statement, and keeps what was committed. */
export class FragileStorage {
  private readonly sqlite = nodeDriver();
  private readonly store = memoryStore();
  private callsLeft = Infinity;
  private life = { crashed: false };

  get crashed() {
    return this.life.crashed;
  }

  crashAfter(calls) {
    this.callsLeft = calls;
  }

  /** What one run of the app sees. Once it has crashed, nothing that it still tries reaches the storage. */
  mount = () => {
    const life = (this.life = { crashed: false });
    this.callsLeft = Infinity;
    const checkPower = () => {
      if (this.callsLeft-- <= 0) life.crashed = true;
      if (life.crashed) throw new Error('the device lost power');
    };
    const fragile = (target, names) =>
      Object.fromEntries(
        names.map((name) => [
          name,
          async (...args) => {
            checkPower();
            const result = await target[name](...args);
            checkPower();
            return result;
          },
        ]),
      );
    // SQLite drops a transaction that was open when the power went.
    const close = () => this.sqlite.exec('ROLLBACK').catch(() => undefined);
    return {
      driver: { ...fragile(this.sqlite, ['exec', 'run', 'all']), close },
      store: fragile(this.store, ['getItem', 'setItem', 'removeItem']),
    };
  };

  queue() {
    return this.sqlite.all('SELECT id, path, author, state, payload FROM queue', []);
  }

  destroy() {
    return this.sqlite.close();
  }
}
