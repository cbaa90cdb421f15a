import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { radius, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { failureWording } from '@/constants/wording/failures';
import { translateWording } from '@/constants/wording/translate';
import { useBackTranslation } from '@/hooks/useBackTranslation';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { Dimmable } from './Dimmable';
import type { ResultProps } from './resultProps';

/** "Check it in English": the result translated back, for someone who cannot read it. */
export function BackCheck({ result, current }: ResultProps): ReactElement {
  const styles = useStyles();
  const words = useWording(translateWording);
  const failures = useWording(failureWording).request;
  const { retry } = useWording(commonWording);
  const { back, check } = useBackTranslation(result, current);

  if (back?.status === 'success') {
    return (
      <Dimmable current={current} style={[styles.answer, styles.panel]}>
        <AppText variant="small" color="quiet">
          {words.backIn[result.sourceLang]}
        </AppText>
        <AppText selectable language={result.sourceLang}>
          {back.value.targetText}
        </AppText>
      </Dimmable>
    );
  }
  if (back?.status === 'error' && current) {
    return (
      <View style={styles.answer}>
        <Banner tone="danger" message={failures[back.code].title} action={{ label: retry, onPress: check }} />
      </View>
    );
  }
  const loading = back?.status === 'loading';
  return (
    <TextButton
      icon={Undo2}
      label={loading ? words.translating : words.checkIn[result.sourceLang]}
      disabled={!current || loading}
      onPress={check}
      style={styles.link}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  link: { alignSelf: 'flex-start', marginTop: -spacing.gap },
  answer: { marginBottom: spacing.gap },
  panel: {
    padding: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
}));
