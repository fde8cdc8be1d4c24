import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DivisionSwitcher } from '@/components/settings/division-switcher';
import { Chip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { useDivisionData } from '@/hooks/use-division-data';

export function DivisionChip(): ReactNode {
  const { t } = useTranslation();
  const divisionName = useDivisionData((data) => data.roster.division.name);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('settings.switcher.open', { division: divisionName })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.button}
      >
        <Chip label={divisionName} numberOfLines={1} />
      </Touchable>
      {isSwitcherOpen && <DivisionSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT.minimum,
    minWidth: CONTROL_HEIGHT.minimum,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
