import { randomUUID } from 'node:crypto';

const FAULTS = ['dropRequest', 'dropResponse', 'duplicateRequest'];

/** One phone's connection to the server. It injects faults and records what the server did. */
export class FaultyTransport {
  faultProbability = 0;
  isOffline = false;
  /** Gives the items new ids on every delivery, which defeats the server's deduplication. */
  replacesItemIds = false;
  /** Each item that the server processed, with its result, even if the response was dropped. */
  deliveries = [];
  errorResponses = [];
  duplicateRequests = [];
  responsePromises = [];
  random;

  constructor(random) {
    this.random = random;
  }

  fetch = async (request) => {
    // Without the event stream, phones act on stale data and conflict more often.
    if (this.isOffline || request.url.endsWith('/events')) throw new TypeError('no connection');
    const { url, method, headers } = request;
    const message = { url, method, headers, body: request.body && (await request.text()) };
    const fault = this.random.drawBoolean(this.faultProbability) && this.random.pickItem(FAULTS);
    if (fault === 'dropRequest') throw new TypeError('request was dropped');
    if (fault === 'duplicateRequest') this.duplicateRequests.push(message);
    // `request.signal` is not passed on: the server completes a request whose sender has restarted.
    const responsePromise = this.deliverRequest(message);
    this.responsePromises.push(responsePromise);
    const response = await responsePromise;
    if (fault === 'dropResponse') throw new TypeError('response was dropped');
    return response;
  };

  /** Delivers the duplicates, by now behind later requests, and waits for every response. */
  async flushRequests() {
    for (const message of this.duplicateRequests.splice(0)) await this.deliverRequest(message);
    await Promise.all(this.responsePromises);
  }

  async deliverRequest({ url, ...options }) {
    const batch = url.endsWith('/outbox') ? JSON.parse(options.body) : null;
    if (batch && this.replacesItemIds) {
      const items = batch.items.map((item) => ({ ...item, id: randomUUID() }));
      options.body = JSON.stringify({ ...batch, items });
    }
    const response = await fetch(url, options);
    if (!response.ok) this.errorResponses.push(`${url} returned ${response.status}`);
    if (!response.ok || !batch) return response;

    const { results, syncResponse } = await response.json();
    batch.items.forEach((item, index) => {
      results[index].id = item.id;
      this.deliveries.push({ ...item, ...results[index], revision: syncResponse.revision });
    });
    return Response.json({ results, syncResponse });
  }
}
