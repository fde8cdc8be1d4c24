import { expect } from '@playwright/test';

import { API_URL } from '../support/environment';
import { chooseFile, RECEIPT_PATH } from '../support/files';
import { getMagicPath, waitForEmail } from '../support/mailbox';
import { disconnectPhone, getButton, openTab, submitSignIn } from '../support/phone';
import { test } from './fixtures';

const PASTED_ROSTER = [
  'Name\tBirth year\tLevel\tParent email\tShirt size',
  'Ada Birch\t2015\t4\tbirch@example.com\tM',
  'Milo Grey\t2015\tstrong\tgrey@example.com\tS',
  'Nell Owusu\t2016\t2\towusu@example.com\tS',
].join('\n');

test('sign-in', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const { coach } = await seedVariant({ isEmpty: true });
  const phone = await openPhone();
  await captureScreen(phone, 'club/sign-in');
  await getButton(phone, messages.auth.haveLink).click();
  await getButton(phone, messages.common.continue).click();
  await captureScreen(phone, 'club/sign-in-paste-link');
  await phone.goto('/magic?token=unknown');
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'club/sign-in-expired-link');
  await getButton(phone, messages.auth.backToSignIn).click();
  await submitSignIn(phone, { ...coach, password: 'incorrect' });
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'club/sign-in-refused');

  await phone.route(`${API_URL}/sync`, () => undefined);
  await submitSignIn(phone, coach);
  await expect(phone.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'loading/first-sync', { isLoading: true });
  await disconnectPhone(phone);
  await phone.reload();
  await captureScreen(phone, 'error/first-sync');
});

test('invitation', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const { admin } = await seedVariant({ hasSecondDivision: true });
  const email = admin.email.replace('admin', 'kate.bell');
  await admin.sendRequest('POST', '/members', { emails: [email], role: 'family' });
  const adminPhone = await openPhone(admin);
  await adminPhone.getByRole('button', { name: 'U12' }).click();
  await captureScreen(adminPhone, 'club/division-switcher');
  await adminPhone.goto('/members');
  await adminPhone.getByRole('searchbox').fill('bell');
  await captureScreen(adminPhone, 'club/member-search');
  await adminPhone.getByRole('button', { name: email }).click();
  await captureScreen(adminPhone, 'club/member-invited');

  const phone = await openPhone();
  await phone.goto(getMagicPath(await waitForEmail(email, /invited/)));
  await expect(getButton(phone, messages.auth.welcome.submit)).toBeVisible();
  await captureScreen(phone, 'club/welcome');
});

test('sessions', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const phone = await openPhone((await seedVariant({ pastSessionCount: 6 })).headCoach);
  await openTab(phone, messages.common.tabs.sessions);
  await openTab(phone, messages.sessions.past);
  await captureScreen(phone, 'club/sessions-past');
  await phone.goto('/sessions/new');
  await phone.getByRole('switch').click();
  await phone.getByLabel(messages.sessions.repeat.until, { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'club/session-series');
});

test('roster import', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const phone = await openPhone((await seedVariant({ isEmpty: true })).admin);
  await phone.goto('/players/import');
  await chooseFile(phone, messages.rosterImport.source.chooseFile, RECEIPT_PATH);
  await expect(getButton(phone, messages.rosterImport.chooseAnother)).toBeVisible();
  await captureScreen(phone, 'club/import-refused');
  await getButton(phone, messages.rosterImport.chooseAnother).click();
  await phone.getByRole('textbox').fill(PASTED_ROSTER);
  await getButton(phone, messages.rosterImport.source.usePasted).click();
  await captureScreen(phone, 'club/import-preview');
  await openTab(phone, messages.rosterImport.tabs.columns);
  await captureScreen(phone, 'club/import-columns');
  await phone.getByLabel(messages.rosterImport.headerRow).selectOption('10');
  await expect(getButton(phone, messages.common.undo)).toBeVisible();
  await captureScreen(phone, 'club/import-options-refused');
  await getButton(phone, messages.common.undo).click();
  await phone.getByRole('button', { name: messages.rosterImport.confirm_zero }).click();
  await expect(phone.getByText(messages.rosterImport.result.title)).toBeVisible();
  await captureScreen(phone, 'club/import-result');
});

test('tour for staff', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const phone = await openPhone((await seedVariant({ hasTours: true })).admin);
  await phone.getByRole('button', { name: 'Cardiff Festival' }).click();
  await getButton(phone, messages.tours.receipts.reject).first().click();
  await captureScreen(phone, 'club/tour-reject');
  await getButton(phone, messages.common.close).click();
  await openTab(phone, messages.tours.tabs.travelers);
  await captureScreen(phone, 'club/tour-travelers');
  await openTab(phone, messages.tours.tabs.documents);
  await captureScreen(phone, 'club/tour-documents');
  await phone.goto('/medical');
  await getButton(phone, messages.medical.addContact).click();
  await getButton(phone, messages.common.save).click();
  await captureScreen(phone, 'club/medical-contact');
});

test('tour for a family', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const phone = await openPhone((await seedVariant({ hasTours: true })).family);
  await phone
    .getByRole('button', { name: messages.responses.note.open.replace('{{name}}', 'Finn') })
    .click();
  await captureScreen(phone, 'club/answer-note');
  await getButton(phone, messages.common.close).click();
  await phone.getByRole('button', { name: 'Cardiff Festival' }).click();
  await phone.getByRole('button', { name: `${messages.tours.receipts.send}: Finn` }).click();
  await getButton(phone, messages.tours.files.sources.camera).click();
  await captureScreen(phone, 'club/receipt-camera-denied');
  await phone.getByRole('textbox').fill('60');
  await chooseFile(phone, messages.tours.files.sources.document, RECEIPT_PATH);
  await expect(getButton(phone, messages.tours.files.chooseAnother)).toBeVisible();
  await captureScreen(phone, 'club/receipt-ready');
  await disconnectPhone(phone);
  await getButton(phone, messages.tours.receipts.submit).click();
  await expect(phone.getByText(messages.tours.files.waiting)).toBeVisible();
  await captureScreen(phone, 'club/receipt-waiting');
});
