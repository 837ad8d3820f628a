import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHARE_VISIBILITIES } from '../../../../../domain/schemas/shares';
import { formatDate } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { DeadlineRow } from '../../../../shared/ui/DeadlineRow';
import { FormField } from '../../../../shared/ui/FormField';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Text } from '../../../../shared/ui/Text';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import type { ShareFormControl } from '../../shareForm';

function ExpiryField({ control }: { control: ShareFormControl }): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'access' });
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  const expiresAt = field.value;
  const warning =
    fieldState.error?.message ??
    (expiresAt && isPast(expiresAt) ? t('pastExpiry') : null);
  return (
    <>
      <DeadlineRow
        icon="calendar-today-outline"
        label={t('expiry')}
        value={expiresAt ? formatDate(expiresAt) : t('noExpiry')}
        deadline={expiresAt}
        clearLabel={t('clearExpiry')}
        onChange={field.onChange}
      />
      {expiresAt !== null && (
        <Text
          size={12}
          color={warning ? 'needsReview' : 'inkSoft'}
          style={styles.detail}
        >
          {warning ?? t('expiryHint')}
        </Text>
      )}
    </>
  );
}

export function AccessSection({
  control,
  hasSavedPasscode,
}: {
  control: ShareFormControl;
  hasSavedPasscode: boolean;
}): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'access' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const watermark = useWatch({ control, name: 'watermark' });
  const isUploadOnly = useWatch({ control, name: 'content' }) === 'none';
  const viewerHint = watermark ? 'watermarkedPublicHint' : 'publicHint';
  const { field: requiresPasscode } = useController({
    control,
    name: 'requiresPasscode',
  });
  return (
    <RowGroup title={t('title')}>
      <View style={styles.visibility}>
        <Segments
          label={t('visibility')}
          options={SHARE_VISIBILITIES.map(value => ({
            value,
            label: t(`visibilities.${value}`),
          }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
        {visibility.value === 'invite' ? (
          <FormField
            multiline
            control={control}
            name="invitees"
            label={t('invitees')}
            hint={t('inviteesHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ) : (
          <Text size={12} color="inkSoft">
            {t(isUploadOnly ? 'uploadPublicHint' : viewerHint)}
          </Text>
        )}
      </View>
      <View>
        <ToggleRow
          icon="lock-outline"
          label={t('requirePasscode')}
          checked={requiresPasscode.value}
          onChange={requiresPasscode.onChange}
        />
        {requiresPasscode.value && (
          <View style={styles.detail}>
            <FormField
              control={control}
              name="passcode"
              label={t(hasSavedPasscode ? 'newPasscode' : 'passcode')}
              hint={t(hasSavedPasscode ? 'newPasscodeHint' : 'passcodeHint')}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          </View>
        )}
      </View>
      <ExpiryField control={control} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  visibility: { paddingVertical: 12, gap: SPACE.sm },
  detail: { paddingBottom: 12 },
});
