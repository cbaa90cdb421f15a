import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { spacing } from '@/constants/theme';

/** A titled card of rows, with a line between each two. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.rows}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.small }, rows: { paddingVertical: 2 } });
