import { createHash } from 'node:crypto';
import { v4 as uuidFrom } from 'uuid';

/** Every choice and id of a run comes from here, so a seed replays it exactly. */
export class Random {
  private draws = 0;

  constructor(private readonly seed) {}

  private bytes() {
    return createHash('md5').update(`${this.seed}/${this.draws++}`).digest();
  }

  below = (limit) => this.bytes().readUInt32BE() % limit;

  chance = (percent) => this.below(100) < percent;

  pick = (items) => (items.length > 0 ? items[this.below(items.length)] : undefined);

  /** One of `[weight, item]` pairs. */
  weighted = (pairs) => this.pick(pairs.flatMap(([weight, item]) => Array(weight).fill(item)));

  id = () => uuidFrom({ random: this.bytes() });
}
