import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  tone?: 'raised' | 'peach';
}

export function Card({ tone = 'raised', style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, padding: spacing.margin },
  raised: {
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
  },
  peach: { backgroundColor: colors.peach },
  divider: { height: 1, backgroundColor: colors.line },
}));
