import { API_URL, PREVIEW_URL } from './environment';

/** Returns the browser storage of a phone that sends its requests to `apiUrl`. */
export function buildStorageState(apiUrl = API_URL) {
  return {
    cookies: [],
    origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'api-url', value: apiUrl }] }],
  };
}

/** Fills in and submits the sign-in form, in either language. */
export async function submitSignIn(phone, { email, password }) {
  await phone.getByRole('textbox', { name: /^(Email|Correo)$/ }).fill(email);
  await phone.getByLabel(/^(Password|Contraseña)$/).fill(password);
  await phone.getByRole('button', { name: /^(Sign in|Ingresar)$/ }).click();
}

/** Aborts requests to the API only, so that the app can still be restarted. */
export async function disconnectPhone(phone) {
  await phone.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await phone.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function reconnectPhone(phone) {
  await phone.unroute(`${API_URL}/**`);
  await phone.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Waits for the writes to the phone's storage, then starts the app again at `path`. */
export async function restartApp(phone, path = '/') {
  await phone.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('ruckcall');
        request.onsuccess = () =>
          (request.result.transaction('blobs', 'readwrite').oncomplete = () => resolve());
      }),
  );
  await phone.goto(path);
}

/** Screens under the top one stay in the DOM, so a text query must be limited to what is visible. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function openTab(phone, name) {
  return phone.getByRole('tab', { name, exact: true }).click();
}

/** Goes from Home to the next session, and selects its tab `tabName` when one is given. */
export async function openNextSession(phone, tabName?) {
  await phone.getByRole('button', { name: 'Next session' }).click();
  if (tabName) await openTab(phone, tabName);
  return phone;
}

/** Goes from Home to Settings and presses the row `name`. */
export async function openSetting(phone, name) {
  await getButton(phone, 'Settings').click();
  await phone.getByRole('button', { name }).click();
  return phone;
}

export function confirmDialog(phone, label) {
  return getButton(phone.getByRole('alertdialog'), label).click();
}

export async function completeWelcome(phone) {
  await phone.getByLabel('Your name').fill('Kate Bell');
  await phone.getByLabel('Choose a password').fill('a long password');
  await getButton(phone, 'Get started').click();
}
