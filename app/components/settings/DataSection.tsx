import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { settingsWording } from '@/constants/wording/settings';
import { useBusy } from '@/hooks/useBusy';
import { useWording } from '@/hooks/useWording';
import { deleteAllData, exportHistory } from '@/stores/userData';
import { ActionRow } from './ActionRow';
import { Section } from './Section';

export function DataSection(): ReactElement {
  const words = useWording(settingsWording);
  const [asking, setAsking] = useState(false);
  const exporting = useBusy(exportHistory);
  const deleting = useBusy(() => deleteAllData().then(() => setAsking(false)));
  return (
    <>
      <Section title={words.yourData}>
        <ActionRow icon={Share} label={words.export.label} hint={words.export.hint} {...exporting} />
        <ActionRow
          icon={Trash}
          color="danger"
          label={words.deleteAll.label}
          onPress={() => setAsking(true)}
        />
      </Section>
      <Dialog
        visible={asking}
        title={words.deleteAll.title}
        message={words.deleteAll.message}
        confirm={{ variant: 'danger', label: words.deleteAll.confirm, ...deleting }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
