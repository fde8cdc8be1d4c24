import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import type { BoardTeam } from '@/lib/teams/board';
import { joinDetails } from '@/lib/text';

import { useDeviceServices } from './use-device-services';
import { useRoster } from './use-division-data';
import { useShowError } from './use-error-message';
import { useFormatter } from './use-formatter';
import { useMemberName } from './use-member-name';

/** Returns a function that opens the share sheet with the teams as text: names only. */
export function useShareTeams(): (session: TrainingSession, teams: readonly BoardTeam[]) => void {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { formatDayAndTime } = useFormatter();
  const { division } = useRoster();
  const getName = useMemberName();
  const showError = useShowError();

  function formatTeam({ name, coachId, players }: BoardTeam): string {
    const heading = joinDetails(
      t(`teams.bibs.${name}`).toUpperCase(),
      coachId && t('teams.coachName', { name: getName(coachId) }),
    );
    return [heading, ...players.map((player) => `• ${player.name}`)].join('\n');
  }

  return (session, teams) => {
    const title = `${joinDetails(division.name, formatDayAndTime(session.startsAt))}\n${session.location}`;
    sharing.shareText([title, ...teams.map(formatTeam)].join('\n\n')).catch(showError);
  };
}
