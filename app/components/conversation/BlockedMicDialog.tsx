import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PermissionHelp } from '@/components/permissions/PermissionHelp';
import { Dialog } from '@/components/ui/Dialog';
import { spacing } from '@/constants/theme';
import { listeningProblemWording } from '@/constants/wording/listening';
import { micIdFor } from '@/domain/conversation';
import { useWording } from '@/hooks/useWording';
import { dismissTrouble, useListening } from '@/stores/listening';

/** In the phone's language whichever mic was pressed, since only its owner can unblock it. */
export function BlockedMicDialog(): ReactElement {
  const { title, hint } = useWording(listeningProblemWording).denied;
  const visible = useListening(
    ({ trouble }) => trouble?.problem === 'denied' && trouble.mic.id === micIdFor(trouble.mic.language),
  );
  return (
    <Dialog visible={visible} title={title} message={hint} onClose={dismissTrouble}>
      <View style={{ marginTop: spacing.small }}>
        <PermissionHelp permission="microphone" />
      </View>
    </Dialog>
  );
}
