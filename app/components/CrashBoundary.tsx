import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { failureWording } from '@/constants/wording/failures';
import { useWording } from '@/hooks/useWording';
import { incidents } from '@/stores/signals';
import { ParrotArt } from './parrot/ParrotArt';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';

function CrashNotice({ onRestart }: { onRestart: () => void }): ReactElement {
  const words = useWording(failureWording).crash;
  return (
    <View role="alert" style={styles.notice}>
      <ParrotArt pose="puzzled" size={136} />
      <AppText role="heading" variant="heading" centered>
        {words.title}
      </AppText>
      <AppText color="quiet">{words.hint}</AppText>
      <Button label={words.restart} onPress={onRestart} style={styles.restart} />
    </View>
  );
}

/** Catches a screen that fails to draw. The stores outlive it, so starting again loses no typed text. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(): void {
    incidents.emit('crash');
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ crashed: false })} />;
  }
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.large },
  restart: { alignSelf: 'stretch', marginTop: spacing.large },
});
