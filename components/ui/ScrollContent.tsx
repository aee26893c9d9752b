import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { screenStyles } from './Screen';

/** Leaves room for the error message under the focused field. */
const KEYBOARD_CLEARANCE = 56;

/** The scrolling body of a screen of `Section`s. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, screenStyles.sections]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
