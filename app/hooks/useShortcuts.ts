import { useNavigation } from '@react-navigation/native';
import type { HistoryFilter } from '@/domain/history';

type Shortcuts = Record<'openHistory' | 'openSaved' | 'openPhrasebook' | 'openSettings', () => void>;

export function useShortcuts(): Shortcuts {
  const navigation = useNavigation();
  const openFiltered = (filter: HistoryFilter): void =>
    navigation.navigate('Tabs', { screen: 'History', params: { filter } }, { pop: true });
  return {
    openHistory: () => openFiltered('all'),
    openSaved: () => openFiltered('starred'),
    openPhrasebook: () => navigation.navigate('Phrasebook'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
