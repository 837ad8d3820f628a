import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type {
  ActivityCategory,
  ActivityEntry,
} from '../../../../../domain/schemas/activityLog';
import { formatDate } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Text } from '../../../../shared/ui/Text';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { SectionTitle } from '../../../../shared/ui/RowGroup';

export const CATEGORY_ICONS: Record<ActivityCategory, IconName> = {
  upload: 'upload',
  share: 'link',
  download: 'download',
  decision: 'checklist',
  deletion: 'delete-outline',
  access: 'key-outline',
};

export const ICON_DISC_SIZE = { width: 32, height: 32 };

interface Props {
  entry: ActivityEntry;
  /** The entry above it. A new day gets a heading. */
  previousEntry: ActivityEntry | undefined;
}

function DayHeading({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['projects', 'common']);
  const pastDay = isYesterday(date)
    ? t('common:time.yesterday')
    : formatDate(date);
  return (
    <View style={styles.day}>
      <SectionTitle>
        {isToday(date) ? t('activity.today') : pastDay}
      </SectionTitle>
    </View>
  );
}

export function ActivityRow({ entry, previousEntry }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects', { keyPrefix: 'activity' });
  const { actorName, actorEmail, isGuest, createdAt } = entry;
  const details = compact([
    format(createdAt, 'p'),
    isGuest && actorEmail,
    entry.detail,
  ]);
  return (
    <>
      {!(previousEntry && isSameDay(previousEntry.createdAt, createdAt)) && (
        <DayHeading date={createdAt} />
      )}
      <View style={styles.row}>
        <View style={styles.iconDisc}>
          <Icon
            name={CATEGORY_ICONS[entry.category]}
            size={18}
            color="inkSoft"
          />
        </View>
        <View style={styles.labels}>
          <Text>
            <Text weight="semibold">
              {isGuest ? t('guest', { name: actorName }) : actorName}
            </Text>{' '}
            {entry.description}
          </Text>
          <Text size={12} color="inkSoft">
            {details.join(' · ')}
          </Text>
          {entry.isUndone && (
            <View style={styles.undone}>
              <Icon name="undo" size={14} color="needsReview" />
              <Text size={12} weight="semibold" color="needsReview">
                {t('undone')}
              </Text>
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = defineStyles(colors => ({
  day: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  iconDisc: {
    ...ICON_DISC_SIZE,
    borderRadius: ICON_DISC_SIZE.width / 2,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  labels: { flex: 1, gap: 2 },
  undone: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
