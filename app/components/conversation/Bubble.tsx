import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** What the reader of a half said. */
export function Bubble(props: ViewProps): ReactElement {
  return <View style={useStyles().bubble} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 13,
    paddingVertical: spacing.small,
    borderRadius: radius.field,
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: colors.bubble,
  },
}));
