import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Separator } from './Separator';

interface SectionProps {
  readonly title?: string;
  readonly footer?: string;
  /** Replaces `footer`. */
  readonly error?: string;
  readonly children: ReactNode;
}

/** A titled card with a separator between its children. */
export function Section({ title, footer, error, children }: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Separator />}
              {child}
            </Fragment>
          ))}
      </Card>
      {(error ?? footer) !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.footer}
        >
          {error ?? footer}
        </AppText>
      )}
    </View>
  );
}

export function SectionTitle({ title }: { readonly title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="secondaryText"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 6 },
  footer: { paddingHorizontal: 14, paddingTop: 6 },
});
