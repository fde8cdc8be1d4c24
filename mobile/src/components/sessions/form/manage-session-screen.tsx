import { type ComponentType, type ReactNode, useState } from 'react';

import type { TrainingSession } from '@/api/schema';
import { SessionGate } from '@/components/sessions/session-gate';
import { RoleGate } from '@/components/shell/role-gate';
import { DetailScreen } from '@/components/shell/screens';
import { useTrainingSession } from '@/hooks/use-division-data';
import { canManageSession } from '@/lib/training-sessions';

interface ManageSessionScreenProps {
  title: string;
  sessionId: string;
  /** Receives the session as it was when the screen opened, so that it sends only its own edits. */
  Form: ComponentType<{ session: TrainingSession }>;
}

function LoadedScreen({ title, sessionId, Form }: ManageSessionScreenProps): ReactNode {
  const [session] = useState(useTrainingSession(sessionId));
  return (
    <RoleGate isAllowed={(role) => canManageSession(session, role)}>
      <DetailScreen title={title}>
        <Form session={session} />
      </DetailScreen>
    </RoleGate>
  );
}

export function ManageSessionScreen(props: ManageSessionScreenProps): ReactNode {
  return (
    <SessionGate sessionId={props.sessionId}>
      <LoadedScreen {...props} />
    </SessionGate>
  );
}
