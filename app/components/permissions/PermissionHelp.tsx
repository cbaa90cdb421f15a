import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { permissionWording } from '@/constants/wording/permissions';
import { useWording } from '@/hooks/useWording';
import { services } from '@/services';

/** The "Open Settings" button. A page cannot open its browser's settings, so there it shows the way instead. */
export function PermissionHelp({ permission }: { permission: 'camera' | 'microphone' }): ReactElement {
  const words = useWording(permissionWording);
  const [explaining, setExplaining] = useState(false);
  const { openSettings } = services().system;

  if (explaining) return <Banner tone="info" icon={Info} message={words.inBrowser[permission]} />;
  return (
    <Button
      label={words.openSettings}
      onPress={() => (openSettings ? openSettings() : setExplaining(true))}
    />
  );
}
