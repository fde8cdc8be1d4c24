import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt, Tour } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Caption, Text } from '@/components/ui/text';
import { RADIUS, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useMemberId } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useMemberName } from '@/hooks/use-member-name';
import { useOpenFile } from '@/hooks/use-open-file';
import { useRelativeDay } from '@/hooks/use-relative-day';
import { getFirstName } from '@/lib/names';
import { joinDetails } from '@/lib/text';

import { ReceiptActions } from './receipt-actions';

const TONE_BY_STATUS = { pending: TONES.neutral, approved: TONES.success, rejected: TONES.danger };
const MAX_INLINE_AMOUNT_LENGTH = 8;

interface ReceiptItemProps {
  tour: Tour;
  receipt: Receipt;
  /** Replaces the status as the title, in a list of several players' pending receipts. */
  playerName?: string;
}

export function ReceiptItem({ tour, receipt, playerName }: ReceiptItemProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const memberId = useMemberId();
  const getName = useMemberName();
  const formatRelativeDay = useRelativeDay();
  const openFile = useOpenFile();
  const amount = useFormatter().formatMoney(receipt.amount, tour.currency);
  const { fileKey } = receipt;
  const { background, foreground } = TONE_BY_STATUS[receipt.status];
  const title = playerName ?? t(`tours.receipts.statuses.${receipt.status}`);
  const isAmountAbove = useIsCompact() || amount.length > MAX_INLINE_AMOUNT_LENGTH;
  const amountText = <Text variant="heading">{amount}</Text>;

  function describeOrigin(): string {
    const values = {
      name: getFirstName(getName(receipt.uploadedBy)),
      day: formatRelativeDay(receipt.createdAt),
    };
    if (fileKey === null) return t('tours.receipts.cashBy', values);
    return t(
      receipt.uploadedBy === memberId ? 'tours.receipts.sentByYou' : 'tours.receipts.sentBy',
      values,
    );
  }

  return (
    <Column gap="sm" role="group" aria-label={joinDetails(title, amount)}>
      {isAmountAbove && amountText}
      <ListRow
        title={title}
        subtitle={describeOrigin()}
        leading={
          <View style={[styles.thumbnail, { backgroundColor: colors[background] }]}>
            <Icon
              name={fileKey === null ? 'cash-outline' : 'receipt-outline'}
              size={24}
              color={foreground}
            />
          </View>
        }
        trailing={!isAmountAbove && amountText}
        hasChevron={false}
        accessibilityHint={t('tours.receipts.openHint')}
        onPress={
          fileKey === null
            ? undefined
            : () => openFile(fileKey, joinDetails(t('tours.receipts.receipt'), amount))
        }
        style={styles.row}
      />
      {receipt.reason !== null && (
        <Caption variant="dense" color="danger">
          {t('tours.receipts.reason', { reason: receipt.reason })}
        </Caption>
      )}
      <ReceiptActions tour={tour} receipt={receipt} description={joinDetails(playerName, amount)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  thumbnail: {
    width: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
