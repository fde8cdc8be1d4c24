import {
  getDepartureDate,
  getTourProgress,
  groupByDeparture,
  hasUnreplacedRejection,
  listMissingDocumentKinds,
} from '@/lib/tours';

import { BEFORE_START, buildReceipt, buildTour } from './factories';

describe('getDepartureDate', () => {
  it('returns local midnight', () => {
    expect(getDepartureDate(buildTour({ departDate: '2027-07-10' }))).toEqual(
      new Date('2027-07-10T00:00'),
    );
  });
});

describe('groupByDeparture', () => {
  it('lists tours from today soonest first, and past tours latest first', () => {
    const tours = ['2027-05-01', '2026-04-01', '2027-01-16', '2027-01-15'].map((departDate) =>
      buildTour({ departDate }),
    );

    expect(groupByDeparture(tours, Date.parse('2027-01-16T18:00'))).toMatchObject({
      upcoming: [{ departDate: '2027-01-16' }, { departDate: '2027-05-01' }],
      past: [{ departDate: '2027-01-15' }, { departDate: '2026-04-01' }],
    });
  });
});

describe('getTourProgress', () => {
  it('counts only pending receipts as awaiting review', () => {
    const receipts = [
      buildReceipt({ amount: '250.00', status: 'approved' }),
      buildReceipt({ amount: '100.00', status: 'pending' }),
      buildReceipt({ amount: '40.00', status: 'rejected' }),
    ];

    const progress = getTourProgress(
      buildTour({ targetAmount: '1000.00', raisedAmount: '250.00', receipts }),
    );

    expect(progress).toEqual({
      pendingAmount: '100.00',
      remainingAmount: '750.00',
      raisedFraction: 0.25,
      pendingFraction: 0.1,
    });
  });

  it('has no remaining amount above the target', () => {
    const tour = buildTour({ targetAmount: '1000.00', raisedAmount: '1200.00' });

    expect(getTourProgress(tour).remainingAmount).toBe('0.00');
  });
});

describe('listMissingDocumentKinds', () => {
  const tour = buildTour({
    documentKinds: ['Passport', 'Consent'],
    documents: [
      {
        id: 'document',
        playerId: 'ana',
        kind: 'Passport',
        uploadedBy: 'jo',
        createdAt: BEFORE_START,
      },
    ],
  });

  it.each([
    ['ana', ['Consent']],
    ['ben', ['Passport', 'Consent']],
  ])('finds that %s lacks %j', (playerId, kinds) => {
    expect(listMissingDocumentKinds(tour, playerId)).toEqual(kinds);
  });
});

describe('hasUnreplacedRejection', () => {
  const rejectedReceipt = buildReceipt({ playerId: 'ana', status: 'rejected' });

  it('is false after a new receipt for the same player', () => {
    const receipts = [rejectedReceipt, buildReceipt({ playerId: 'ana' })];

    expect(hasUnreplacedRejection(receipts, 'parent')).toBe(false);
  });

  it('stays true after a receipt for a sibling', () => {
    const receipts = [rejectedReceipt, buildReceipt({ playerId: 'ben' })];

    expect(hasUnreplacedRejection(receipts, 'parent')).toBe(true);
  });
});
