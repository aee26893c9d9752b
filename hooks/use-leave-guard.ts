import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveGuard {
  /** True while a back gesture, back button or Cancel waits for the user's answer. */
  readonly isConfirmationOpen: boolean;
  readonly confirmLeave: () => void;
  readonly cancelLeave: () => void;
  readonly leaveWithoutAsking: () => void;
}

export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmationOpen: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    leaveWithoutAsking: () => {
      isLeaveAllowed.current = true;
      navigation.goBack();
    },
  };
}
