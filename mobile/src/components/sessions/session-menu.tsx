import { addMinutes } from 'date-fns/addMinutes';
import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { ListCard } from '@/components/ui/list-card';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useRole, useRoster } from '@/hooks/use-division-data';
import { useEndSession } from '@/hooks/use-end-session';
import { useFormatter } from '@/hooks/use-formatter';
import { useShowToast } from '@/hooks/use-toast';
import { canManageSession, isOpen, sumMinutes } from '@/lib/training-sessions';

const DEFAULT_DURATION_MINUTES = 90;

export function SessionMenu({
  session,
  onClose,
}: {
  session: TrainingSession;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { division } = useRoster();
  const { formatDayAndTime } = useFormatter();
  const { addCalendarEvent } = useDeviceServices();
  const showToast = useShowToast();
  const endSession = useEndSession(session.id);
  const canManage = canManageSession(session, useRole());

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  function addToCalendar(): void {
    addCalendarEvent({
      title: t('sessions.calendar.eventTitle', { division: division.name }),
      location: session.location,
      startDate: new Date(session.startsAt),
      endDate: addMinutes(session.startsAt, sumMinutes(session.blocks) || DEFAULT_DURATION_MINUTES),
    })
      .catch(() => showToast({ message: t('sessions.calendar.failure') }))
      .finally(onClose);
  }

  return (
    <Sheet title={formatDayAndTime(session.startsAt)} subtitle={session.location} onClose={onClose}>
      <ListCard>
        <MenuRow
          icon="calendar-outline"
          title={t('sessions.calendar.action')}
          onPress={addToCalendar}
        />
        {canManage && (
          <MenuRow
            icon="create-outline"
            title={t('sessions.edit')}
            onPress={() => openScreen(`/sessions/${session.id}/edit`)}
          />
        )}
        {canManage && isOpen(session) && (
          <MenuRow
            icon="flag-outline"
            title={t('sessions.end.action')}
            onPress={() => void endSession().then(onClose)}
          />
        )}
        {canManage && isOpen(session) && (
          <MenuRow
            icon="close"
            title={t('sessions.cancel.action')}
            isDestructive
            onPress={() => openScreen(`/sessions/${session.id}/cancel`)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
