import { expect } from '@playwright/test';

import { requestJson } from './request-json';

/** Returns the first email to `recipient` whose subject matches. */
export async function waitForEmail(recipient, subjectPattern) {
  async function findEmail() {
    const emails = await requestJson('GET', `/dev/emails?${new URLSearchParams({ recipient })}`);
    return emails.find((email) => subjectPattern.test(email.subject));
  }
  await expect.poll(findEmail, { timeout: 60_000 }).toBeDefined();
  return findEmail();
}

export function getFirstLink(email) {
  return new URL(/https?:\/\/\S+/.exec(email.text)[0]);
}

/** Returns the preview's equivalent of the deep link that the email's landing page opens. */
export function getMagicPath(email) {
  return `/magic?token=${getFirstLink(email).searchParams.get('token')}`;
}
