import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { HistoryFilter } from '@/domain/history';

export type TabParams = {
  Translate: undefined;
  Camera: undefined;
  Conversation: undefined;
  History: { filter?: HistoryFilter } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Crop: undefined;
  Photo: undefined;
  Settings: undefined;
  About: undefined;
  Phrasebook: undefined;
  Detail: { id: string };
  ConversationRecord: { id: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this merge is how useNavigation learns the routes
    interface RootParamList extends StackParams {}
  }
}

/** Each screen's address, so that a browser's Back and reload work. None may be a path of the backend's API. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['lorito://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Translate: '', Camera: 'camera', Conversation: 'conversation', History: 'history' },
      },
      Crop: 'camera/crop',
      Photo: 'camera/photo',
      Settings: 'settings',
      About: 'about',
      Phrasebook: 'phrasebook',
      Detail: 'history/:id',
      ConversationRecord: 'history/conversation/:id',
    },
  },
};
