import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export function InlineError({
  message,
}: {
  message: string | null | undefined;
}): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" size={13} color="rejected">
      {message}
    </Text>
  );
}
