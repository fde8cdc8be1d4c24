import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/api-process';
import { getButton } from './phone';

export const RECEIPT_PATH = path.join(ROOT_DIRECTORY, 'dev/samples/receipt.png');

export async function chooseFile(phone, buttonName, file) {
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, buttonName).click();
  await (await fileChooser).setFiles(file);
}
