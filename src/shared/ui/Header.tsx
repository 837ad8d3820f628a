import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A notice that every header shows beneath itself, such as the offline banner. */
export const HeaderNoticeContext = createContext<ReactNode>(null);

interface HeaderProps {
  /** A string, or a control in place of the title. */
  title: ReactNode;
  subtitle?: string;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const notice = useContext(HeaderNoticeContext);
  const [leadingWidth, setLeadingWidth] = useState(MIN_TOUCH_SIZE);
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);
  // Equal margins keep the title centred on the screen, whichever side is wider.
  const marginHorizontal = Math.max(leadingWidth, trailingWidth) + 8;

  return (
    <>
      <View style={styles.bar}>
        <View
          style={[styles.side, styles.leading]}
          onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}
        >
          {onBack && (
            <IconButton
              icon="arrow-back-ios-new"
              iconSize={20}
              label={t('back')}
              onPress={onBack}
            />
          )}
          {leading}
        </View>
        <View style={[styles.center, { marginHorizontal }]}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              size={15}
              weight="bold"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {Boolean(subtitle) && (
            <Text size={11} weight="medium" color="inkSoft" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View
          style={[styles.side, styles.trailing]}
          onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
      {notice}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.backdrop,
  },
  center: { alignItems: 'center' },
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  leading: { left: 4 },
  trailing: { right: 4 },
}));
