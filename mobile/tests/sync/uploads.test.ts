import { discardEntries } from '@/sync/outbox';
import { StorageError } from '@/sync/storage/storage';
import { buildErrorResponse } from '@dev/stand-ins/in-memory-api';
import {
  advanceTime,
  applyRemoteMutation,
  getMarks,
  startApi,
  startPhone,
} from '@tests/support/test-phone';

let api;
let phone;

function listReceiptIds() {
  return api.division.data.tours[0].receipts.map((receipt) => receipt.id);
}

beforeEach(async () => {
  api = startApi();
  phone = await startPhone(api);
});

describe('during an upload', () => {
  let deliverResponse;

  beforeEach(async () => {
    deliverResponse = phone.deferNextResponse('/files');
    await phone.submitReceipt();
  });

  it('reports progress until the upload ends', async () => {
    expect(phone.state.uploadProgress).toEqual({ id: phone.state.uploads[0].id, fraction: 0.5 });

    await deliverResponse();

    expect(phone.state.uploadProgress).toBeNull();
  });

  it('sends attendance without waiting', async () => {
    await phone.markPlayers(['ada']);

    expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
    expect(listReceiptIds()).toEqual([]);
  });

  it('sends no receipt once the user discards it', async () => {
    await discardEntries(phone.memberSession, [phone.state.uploads[0].id]);

    await deliverResponse();

    expect(listReceiptIds()).toEqual([]);
    expect(await phone.readQueueRows()).toEqual([]);
    expect(phone.device.storedFiles.size).toBe(0);
  });
});

describe('a receipt queued offline', () => {
  beforeEach(async () => {
    api.isOffline = true;
    await phone.submitReceipt('receipt-1');
    api.isOffline = false;
    phone.requests = [];
  });

  it('counts its attempts', async () => {
    expect(await phone.readQueueRows()).toMatchObject([{ queue: 'uploads', attempts: 1 }]);
  });

  it('uploads after a restart', async () => {
    await phone.launchApp();

    expect(listReceiptIds()).toEqual(['receipt-1']);
  });

  it('uploads once after the system clears the cache directory', async () => {
    phone.device.cachedFiles.clear();

    await advanceTime(30_000);

    expect(phone.listRequests('/files')).toHaveLength(1);
    expect(listReceiptIds()).toEqual(['receipt-1']);
  });

  it('is marked as failed when its stored file is missing', async () => {
    phone.device.storedFiles.clear();

    await advanceTime(1000);

    expect(phone.state.uploads).toMatchObject([{ status: 'rejected', code: 'file_unavailable' }]);
  });
});

it.each(['/files', '/outbox'])(
  'creates one file and one receipt when the response of %s is lost',
  async (path) => {
    phone.dropNextResponse(path);

    await phone.submitReceipt('receipt-1');
    await advanceTime(1000);

    expect(phone.listRequests(path)).toHaveLength(2);
    expect(api.fileKeys.size).toBe(1);
    expect(listReceiptIds()).toEqual(['receipt-1']);
  },
);

it('keeps a refused file with its reason and uploads the next', async () => {
  phone.interceptOnce('/files', () => buildErrorResponse(415, 'unsupported_file_type'));

  await phone.submitReceipt('receipt-1');
  await phone.submitReceipt('receipt-2');

  expect(phone.state.uploads).toMatchObject([{ code: 'unsupported_file_type' }]);
  expect(listReceiptIds()).toEqual(['receipt-2']);
});

describe('the stored file', () => {
  it('is deleted only once the receipt is applied', async () => {
    const deliverResponse = phone.deferNextResponse('/outbox');
    await phone.submitReceipt();
    expect(phone.device.storedFiles.size).toBe(1);

    await deliverResponse();

    expect(phone.device.storedFiles.size).toBe(0);
  });

  it('is kept when the receipt is refused', async () => {
    applyRemoteMutation(api, { kind: 'delete_player', playerId: 'ada' });

    await phone.submitReceipt();

    expect(phone.state.outbox).toMatchObject([{ status: 'rejected' }]);
    expect(phone.device.storedFiles.size).toBe(1);
  });

  it('is deleted when its queue entry cannot be stored', async () => {
    await phone.setDatabaseReadOnly(true);

    await expect(phone.submitReceipt()).rejects.toThrow(StorageError);

    expect(phone.state.uploads).toEqual([]);
    expect(phone.device.storedFiles.size).toBe(0);
  });
});
