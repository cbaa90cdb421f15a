import type { Language } from '@lorito/contract';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { halfWording } from '@/constants/wording/conversation';
import { failureWording } from '@/constants/wording/failures';
import { politeListeningProblemWording } from '@/constants/wording/listening';
import type { ListeningProblem } from '@/domain/listening/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { HalfMoment } from '@/hooks/useHalfMoment';
import { Bubble } from './Bubble';
import { Waiting } from './Waiting';

function Invitation({ language }: { language: Language }): ReactElement {
  const words = halfWording[language];
  return (
    <View style={styles.invitation}>
      <AppText variant="heading" centered language={language}>
        {words.invitation}
      </AppText>
      <AppText color="quiet" centered language={language}>
        {words.promise}
      </AppText>
    </View>
  );
}

function Problem({ language, problem }: { language: Language; problem: ListeningProblem }): ReactElement {
  const { title, hint } = politeListeningProblemWording[language][problem];
  useAnnouncement(title);
  return (
    <View style={styles.problem}>
      <Banner icon={MicOff} language={language} message={title} />
      <AppText variant="caption" color="quiet" centered language={language}>
        {hint}
      </AppText>
    </View>
  );
}

/** What is happening now, under a half's turns. */
export function HalfNow({ language, moment }: { language: Language; moment: HalfMoment }): ReactElement {
  const words = halfWording[language];
  switch (moment.kind) {
    case 'speaking':
      return (
        <Bubble>
          <AppText
            variant="input"
            color={moment.heard ? 'text' : 'quiet'}
            language={language}
            style={styles.heard}
          >
            {moment.heard || words.speakNow}
          </AppText>
        </Bubble>
      );
    case 'otherSpeaking':
      return <Waiting forVoice language={language} message={words.otherSpeaks} />;
    case 'problem':
      return <Problem language={language} problem={moment.problem} />;
    case 'offline':
      return (
        <Banner icon={WifiOff} language={language} message={failureWording[language].request.offline.title} />
      );
    case 'invitation':
      return <Invitation language={language} />;
  }
}

const styles = StyleSheet.create({
  invitation: { alignSelf: 'center', maxWidth: 250, gap: 2 },
  problem: { gap: spacing.tiny },
  heard: { flexShrink: 1 },
});
