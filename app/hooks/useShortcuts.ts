import { useNavigation } from '@react-navigation/native';

type Shortcuts = Record<'openSaved' | 'openPhrasebook' | 'openSettings', () => void>;

export function useShortcuts(): Shortcuts {
  const navigation = useNavigation();
  return {
    openSaved: () =>
      navigation.navigate('Tabs', { screen: 'History', params: { filter: 'starred' } }, { pop: true }),
    openPhrasebook: () => navigation.navigate('Phrasebook'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
