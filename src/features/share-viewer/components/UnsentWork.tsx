import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Text } from '../../../shared/ui/Text';
import { CopyTextButton } from '../../connection/components/CopyTextButton';
import { useLink } from '../linkContext';

/** What the visitor wrote before the gate closed. They may never pass it again. */
export function UnsentWork(): ReactNode {
  const { t } = useTranslation('shareViewer');
  const items = useStore(useLink().session.store, state => state.unsentItems);
  const text = compact(items.map(item => item.text)).join('\n\n');
  return (
    <>
      {items.length > 0 && (
        <Text weight="medium" color="needsReview">
          {t('unsent', { count: items.length })}
        </Text>
      )}
      {text !== '' && (
        <>
          <Text selectable>{text}</Text>
          <CopyTextButton text={text} />
        </>
      )}
    </>
  );
}
