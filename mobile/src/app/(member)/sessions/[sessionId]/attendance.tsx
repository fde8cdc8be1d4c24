import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AttendanceScreen } from '@/components/attendance/attendance-screen';
import { SessionGate } from '@/components/sessions/session-gate';
import { RoleGate } from '@/components/shell/role-gate';
import { isStaff } from '@/lib/roles';

export default function AttendanceRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RoleGate isAllowed={isStaff}>
      <SessionGate sessionId={sessionId}>
        <AttendanceScreen sessionId={sessionId} />
      </SessionGate>
    </RoleGate>
  );
}
