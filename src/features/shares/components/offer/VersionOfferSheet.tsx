import { compact, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VersionOffer } from '../../../../../domain/schemas/versionOffers';
import { getErrorMessage } from '../../../../shared/api/requestError';
import { useApi } from '../../../../shared/api/viewerContext';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { CheckboxRow } from '../../../../shared/ui/CheckboxRow';
import { InlineError } from '../../../../shared/ui/InlineError';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useShowToast } from '../../../../shared/ui/Toast';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { useSheetSubmission } from '../../../../shared/ui/useSheetSubmission';
import { answerVersionOffer } from '../../api/sharesApi';
import { useRefreshShares } from '../../hooks/useShareQueries';
import { AssetRow } from '../../../../shared/ui/AssetRow';
import { describeOffer } from './describeOffer';

/** Dismissing it leaves the offer open. */
export function VersionOfferSheet({
  visible,
  input: offer,
  onAnswer,
}: DialogProps<VersionOffer>): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'offer' });
  const api = useApi();
  const showToast = useShowToast();
  const refreshShares = useRefreshShares();
  const versionList = useLimitedList(offer.versions);
  const [chosenShares, setChosenShares] = useState(offer.shares);
  const [sendMail, setSendMail] = useState(true);
  const hasAddresses = chosenShares.some(share => share.addressCount > 0);
  const onClose = (): void => onAnswer(null);

  const submission = useSheetSubmission(
    { visible, onClose },
    async (shareIds: string[]) => {
      const versionIds = offer.versions.map(version => version.versionId);
      const { shareCount, mailCount } = await answerVersionOffer(api, {
        versionIds,
        shareIds,
        sendMail: sendMail && hasAddresses,
      });
      await refreshShares();
      showToast({
        message: t('updated', { count: shareCount }),
        details: [
          shareCount > 0
            ? t('mailed', { count: mailCount })
            : t('declinedHint'),
        ],
      });
    },
  );
  const isDeclining = submission.variables?.length === 0;

  const footer = (
    <View style={styles.column}>
      <InlineError
        message={submission.error && getErrorMessage(submission.error)}
      />
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          label={t('decline')}
          busy={submission.isPending && isDeclining}
          onPress={() => submission.mutate([])}
          style={styles.button}
        />
        <Button
          label={t('accept', { count: chosenShares.length })}
          disabled={chosenShares.length === 0}
          busy={submission.isPending && !isDeclining}
          onPress={() => submission.mutate(chosenShares.map(share => share.id))}
          style={styles.button}
        />
      </View>
    </View>
  );
  return (
    <Sheet
      visible={visible}
      title={describeOffer(offer)}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.column}>
        <RowGroup flat>
          {offer.shares.map(share => (
            <CheckboxRow
              key={share.id}
              icon="link"
              label={share.title}
              description={compact([
                offer.versions.length > 1 &&
                  t('versionCount', { count: share.versionCount }),
                t('addressCount', { count: share.addressCount }),
              ]).join(' · ')}
              checked={chosenShares.includes(share)}
              onPress={() => setChosenShares(xor(chosenShares, [share]))}
            />
          ))}
          {hasAddresses && (
            <ToggleRow
              icon="mail-outline"
              label={t('sendMail')}
              checked={sendMail}
              onChange={setSendMail}
            />
          )}
        </RowGroup>
        <RowGroup
          flat
          title={t('versionCount', { count: offer.versions.length })}
          footnote={t('footnote')}
        >
          {versionList.visibleItems.map(version => (
            <AssetRow key={version.versionId} asset={version} />
          ))}
          {versionList.moreButton}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.xs },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1, paddingHorizontal: SPACE.xs },
});
