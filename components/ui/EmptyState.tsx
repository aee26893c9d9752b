import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  /** An icon's name, or a drawing. */
  readonly illustration: IconName | ReactElement;
  readonly title: string;
  readonly message: string;
  /** `Button`s for what to do next. */
  readonly children?: ReactNode;
}

/** Fills a scroll view's content for an empty, denied or failed state. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {typeof illustration === 'string' ? (
          <IconTile name={illustration} size={64} />
        ) : (
          illustration
        )}
      </View>
      <AppText role="heading" variant="header" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: '12%',
  },
  illustration: { paddingBottom: SPACING.md },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm, paddingTop: SPACING.md },
});
