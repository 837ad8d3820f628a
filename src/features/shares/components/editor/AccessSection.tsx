import { isPast } from 'date-fns/isPast';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHARE_VISIBILITIES } from '../../../../../domain/schemas/shares';
import { useDevice } from '../../../../shared/device/device';
import { formatDate } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { FormField } from '../../../../shared/ui/FormField';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Text } from '../../../../shared/ui/Text';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { toExpiryDate, toExpiryInstant } from '../../expiry';
import type { ShareFormControl } from '../../shareForm';

function ExpiryField({ control }: { control: ShareFormControl }): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'access' });
  const { DatePicker } = useDevice();
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  const [isPicking, setIsPicking] = useState(false);
  const expiresAt = field.value;
  const warning =
    fieldState.error?.message ??
    (expiresAt && isPast(expiresAt) ? t('pastExpiry') : null);
  return (
    <>
      <View style={styles.expiry}>
        <Row
          icon="calendar-today-outline"
          label={t('expiry')}
          value={expiresAt ? formatDate(expiresAt) : t('noExpiry')}
          chevron={expiresAt === null}
          onPress={() => setIsPicking(true)}
          style={styles.expiryRow}
        />
        {expiresAt !== null && (
          <IconButton
            icon="close"
            iconSize={18}
            color="inkSoft"
            label={t('clearExpiry')}
            onPress={() => field.onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
      {expiresAt !== null && (
        <Text
          size={12}
          color={warning ? 'needsReview' : 'inkSoft'}
          style={styles.detail}
        >
          {warning ?? t('expiryHint')}
        </Text>
      )}
      <DatePicker
        visible={isPicking}
        title={t('expiry')}
        value={toExpiryDate(expiresAt)}
        onSelect={date => field.onChange(toExpiryInstant(date))}
        onClose={() => setIsPicking(false)}
      />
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
            {t('publicHint')}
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
  expiry: { flexDirection: 'row', alignItems: 'center' },
  expiryRow: { flex: 1 },
  clear: { marginRight: -12 },
});
