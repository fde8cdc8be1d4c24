import assert from 'node:assert/strict';

import { applyMutation } from '@/sync/reducers/apply-mutation';

import { normalizeState } from './normalize-state';
import { fetchFullSync } from './server';

export function assertSameState(actualData, expectedData) {
  assert.deepEqual(normalizeState(actualData), normalizeState(expectedData));
}

/** Each mutation got one result however often it was delivered, and the phone shows each failure. */
function assertAppliedOrShown({ submittedEntries, transport, state }) {
  const shownEntries = [...state.outbox, ...state.uploads];
  for (const { id, payload } of submittedEntries) {
    const statuses = transport.deliveries
      .filter((item) => item.id === id)
      .map((item) => item.status);
    const shownStatus = shownEntries.find((entry) => entry.id === id)?.status ?? 'applied';
    assert.deepEqual(
      new Set(statuses),
      new Set([shownStatus]),
      `${payload.kind} is ${shownStatus} on the phone, but its deliveries were [${statuses}]`,
    );
  }
}

/** Returns `initialData` with each applied mutation reduced once, in the server's order. */
export function replayAppliedMutations(initialData, phones) {
  return phones
    .flatMap(({ transport, account: { memberId } }) =>
      transport.deliveries.map((item) => ({ ...item, memberId })),
    )
    .sort((first, second) => first.revision - second.revision)
    .filter((item, index, items) => items.findIndex(({ id }) => id === item.id) === index)
    .filter((item) => item.status === 'applied')
    .reduce(
      (data, { payload, memberId, createdAt }) =>
        applyMutation(data, payload, { memberId, at: createdAt }),
      initialData,
    );
}

export async function assertInvariants({ phones, admin, initialData }) {
  for (const phone of phones) {
    assert.deepEqual(phone.transport.errorResponses, []);
    assertAppliedOrShown(phone);
    assertSameState(phone.state.view, await fetchFullSync(phone.account));
  }
  assertSameState(await fetchFullSync(admin), replayAppliedMutations(initialData, phones));
}
