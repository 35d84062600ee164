import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  isEnabled: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is left by its header, the back gesture or Android Back. */
export function DiscardGuard({ isEnabled, title, message }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="file-x"
      tone="danger"
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isAvailableOffline
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction!);
      }}
    />
  );
}
