import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import { Button } from '../../../shared/ui/Button';

interface Props {
  text: string;
  compact?: boolean;
}

export function CopyTextButton({ text, compact }: Props): ReactNode {
  const { t } = useTranslation('connection', { keyPrefix: 'notSent' });
  const { copyText } = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      compact={compact}
      variant="outlined"
      icon={isCopied ? 'check' : 'content-copy-outline'}
      label={t(isCopied ? 'copied' : 'copyText')}
      onPress={() => copyText(text).then(() => setIsCopied(true))}
    />
  );
}
