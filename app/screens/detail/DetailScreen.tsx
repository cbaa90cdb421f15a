import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback } from 'react';
import { EntryStar } from '@/components/history/EntryStar';
import { OriginalCard, TranslationCard } from '@/components/history/EntryTexts';
import { MissingScreen } from '@/components/history/MissingScreen';
import { Origin } from '@/components/history/Origin';
import { Thumbnail } from '@/components/history/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { historyWording } from '@/constants/wording/history';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useWording } from '@/hooks/useWording';
import type { StackParams } from '@/navigation/routes';
import type { Services } from '@/services';
import { deleteEntry } from '@/stores/deletion';

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'Detail'>): ReactElement {
  const { id } = route.params;
  const words = useWording(historyWording);
  const reading = useHistoryQuery(useCallback(({ history }: Services) => history.get(id), [id]));
  const entry = reading.data;
  if (!entry)
    return <MissingScreen title={words.detail.title} goneMessage={words.detail.gone} reading={reading} />;

  const { conversationId } = entry;
  const leaveAndDelete = (): void => {
    navigation.goBack();
    void deleteEntry(id);
  };
  const header = (
    <Header title={words.detail.title} onBack={navigation.goBack}>
      <EntryStar id={id} starred={entry.starred} />
      <IconButton icon={Trash} label={words.delete} onPress={leaveAndDelete} />
    </Header>
  );
  return (
    <Screen header={header}>
      <Origin type={entry.sourceType} label={words.filters[entry.sourceType]} at={entry.createdAt} />
      {entry.imagePath && <Thumbnail path={entry.imagePath} />}
      <OriginalCard entry={entry} />
      <TranslationCard entry={entry} />
      {conversationId && (
        <Button
          variant="outline"
          icon={MessagesSquare}
          label={words.detail.openConversation}
          onPress={() => navigation.navigate('ConversationRecord', { id: conversationId })}
        />
      )}
    </Screen>
  );
}
