import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** A row of chips that scrolls sideways, out to the edges of a screen with the usual margins. */
export function ChipPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const strip = useRef<ScrollView>(null);
  const stripWidth = useRef(0);
  const middles = useRef(new Map<Value | null, number>());

  // Centring the chosen chip shows its neighbours, which a mouse could not scroll to.
  useEffect(() => {
    const middle = middles.current.get(value);
    if (middle) strip.current?.scrollTo({ x: Math.max(0, middle - stripWidth.current / 2) });
  }, [value]);

  return (
    <ScrollView
      ref={strip}
      onLayout={({ nativeEvent }) => (stripWidth.current = nativeEvent.layout.width)}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onLayout={({ nativeEvent: { layout } }) =>
            middles.current.set(option.value, layout.x + layout.width / 2)
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin },
  chips: { gap: spacing.small, paddingHorizontal: spacing.margin },
});
