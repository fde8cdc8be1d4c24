import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { requestJson } from './request-json';

/** A seeded member. Tests use its methods to arrange data and to read the server's state. */
export class Account {
  constructor(seededAccount) {
    Object.assign(this, seededAccount);
  }

  sendRequest(method, path, body) {
    return requestJson(method, path, { body, token: this.token });
  }

  async sendMutations(...payloads) {
    const items = payloads.map((payload) => ({ id: randomUUID(), createdAt: new Date(), payload }));
    const { results } = await this.sendRequest('POST', '/outbox', { items });
    expect(results.filter((result) => result.status !== 'applied')).toEqual([]);
  }

  getSnapshot() {
    return this.sendRequest('GET', '/sync');
  }

  async findPlayer(name) {
    const { roster } = await this.getSnapshot();
    return roster.players.find((player) => player.name.startsWith(name));
  }

  async getNextSession() {
    const { trainingSessions } = await this.getSnapshot();
    return trainingSessions.find(({ status }) => status === 'planned' || status === 'live');
  }
}

/** Seeds a division of its own for a test. `options` are the dev entry's SeedOptions. */
export async function seedDivision(options = {}) {
  const accounts = await requestJson('POST', '/dev/divisions', {
    body: { pastSessionCount: 1, hasTours: false, ...options },
  });
  return {
    admin: new Account(accounts.admin),
    headCoach: new Account(accounts.head_coach),
    coach: new Account(accounts.coach),
    family: new Account(accounts.family),
  };
}
