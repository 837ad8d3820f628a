import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  NOTIFICATION_CHANNELS,
  NOTIFICATION_TYPES,
  type NotificationPrefs,
} from '../../../../domain/schemas/notifications';
import { SPACE } from '../../../shared/theme/metrics';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { Toggle } from '../../../shared/ui/Toggle';
import type { PreferenceChange } from '../preferenceChange';

interface Props {
  switchesByType: NotificationPrefs['types'];
  onChange: (change: PreferenceChange) => void;
}

export function ChannelMatrix({ switchesByType, onChange }: Props): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  return (
    <RowGroup title={t('events')} footnote={t('eventsFootnote')}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {NOTIFICATION_CHANNELS.map(channel => (
          <View key={channel} style={styles.cell}>
            <Text
              size={12}
              weight="semibold"
              color="inkSoft"
              maxFontSizeMultiplier={1.3}
            >
              {t(`channels.${channel}`)}
            </Text>
          </View>
        ))}
      </View>
      {NOTIFICATION_TYPES.map(type => (
        <View key={type} style={styles.row}>
          <Text weight="medium" style={styles.label}>
            {t(`types.${type}`)}
          </Text>
          {NOTIFICATION_CHANNELS.map(channel => (
            <View key={channel} style={styles.cell}>
              <Toggle
                label={t('cell', {
                  type: t(`types.${type}`),
                  channel: t(`channels.${channel}`),
                })}
                checked={switchesByType[type][channel]}
                onChange={checked =>
                  onChange({ type, switches: { [channel]: checked } })
                }
              />
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    marginRight: -SPACE.xs,
  },
  header: { justifyContent: 'flex-end', paddingVertical: SPACE.sm },
  label: { flex: 1 },
  cell: { width: 56, alignItems: 'center' },
});
