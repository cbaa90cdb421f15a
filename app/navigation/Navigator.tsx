import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ListeningOverlay } from '@/components/voice/ListeningOverlay';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { CameraScreen } from '@/screens/camera/CameraScreen';
import { ConversationScreen } from '@/screens/conversation/ConversationScreen';
import { ConversationRecordScreen } from '@/screens/conversationRecord/ConversationRecordScreen';
import { CropScreen } from '@/screens/crop/CropScreen';
import { DetailScreen } from '@/screens/detail/DetailScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { PhotoScreen } from '@/screens/photo/PhotoScreen';
import { PhrasebookScreen } from '@/screens/phrasebook/PhrasebookScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TranslateScreen } from '@/screens/translate/TranslateScreen';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactElement {
  return (
    <ListeningOverlay>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Translate" component={TranslateScreen} />
        <Tab.Screen name="Camera" component={CameraScreen} />
        <Tab.Screen name="Conversation" component={ConversationScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
      </Tab.Navigator>
    </ListeningOverlay>
  );
}

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {/* Dragging a photo or its crop must not swipe the screen away. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
      </Stack.Group>
      {/* From iOS 26 a drag to the right anywhere goes back, which the rate slider needs for itself. */}
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Phrasebook" component={PhrasebookScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen name="ConversationRecord" component={ConversationRecordScreen} />
    </Stack.Navigator>
  );
}
