import { setImmediate as devicesRest } from 'node:timers/promises';
import { checkReply } from './replyChecks';

const PORTAL = { status: 200, headers: {}, body: '<html>Sign in to this Wi-Fi</html>' };
const NOBODY = { resolve() {}, reject() {} };

/** Holds every request and reply until the run moves it, so that they overtake one another. */
export class Network {
  inFlight = [];
  /** Copies of requests, which arrive much later. */
  strays = [];

  constructor(private readonly world) {}

  send(phone, request) {
    if (!phone.online) throw new Error('Offline.');
    return new Promise((resolve, reject) =>
      this.inFlight.push({ phone, request, resolve, reject }),
    );
  }

  /** Takes one message one hop further, or lets a fault befall it. */
  async move(message, fate = 'deliver') {
    const { office, random } = this.world;
    if (fate === 'duplicate') this.strays.push({ ...message, ...NOBODY, reply: undefined });
    if (fate === 'kill server' && !message.reply) {
      office.queriesLeft = random.below(14);
      await this.serve(message);
      office.queriesLeft = Infinity;
    }
    const arrives = fate === 'deliver' || fate === 'duplicate';
    if (arrives && !message.reply) return this.serve(message);

    this.inFlight = this.inFlight.filter((other) => other !== message);
    if (arrives) message.resolve(message.reply);
    else if (fate === 'portal') message.resolve(PORTAL);
    else message.reject({ code: fate === 'timeout' ? 'ETIMEDOUT' : 'ECONNRESET' });
    await devicesRest();
  }

  /** Delivers all that is under way for one phone, or for all, until nothing more is sent. */
  async drain(phone?) {
    await devicesRest();
    for (let hops = 0; hops < 2_000; hops++) {
      const message = this.inFlight.find((other) => !phone || other.phone === phone);
      if (!message) return;
      await this.move(message);
    }
    throw new Error('Promise 6: a sync never ends.');
  }

  private async serve(message) {
    const { office, random } = this.world;
    // So few rows would otherwise always fit on one page.
    const limit = `limit=${random.pick([4, 15, 1_000, 1_000])}`;
    const url = message.request.url.replace(/limit=\d+/, limit);
    message.reply = await office.http({ ...message.request, url });
    await checkReply(this.world, message);
  }
}
