import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
  trailing?: ReactNode;
  /** Sets the tabs closer together. */
  dense?: boolean;
  /** Spreads the tabs over the whole width, with almost no gap on a narrow phone. */
  stretch?: boolean;
}

/** Underlined tabs inside a screen. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
  trailing,
  dense,
  stretch,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View role="tablist" style={[styles.tabs, dense && styles.denseTabs]}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'ink' : 'inkSoft';
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[
                styles.target,
                dense && styles.denseTarget,
                stretch && styles.stretchedTarget,
              ]}
            >
              <View style={[styles.tab, isSelected && styles.selected]}>
                <Text
                  size={13}
                  weight="semibold"
                  color={color}
                  numberOfLines={1}
                >
                  {tab.label}
                </Text>
                {Boolean(tab.count) && (
                  <View style={styles.count}>
                    <Text size={11} weight="semibold" color={color} centered>
                      {tab.count}
                    </Text>
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  tabs: { flex: 1, flexDirection: 'row', marginBottom: -1 },
  target: { paddingHorizontal: 12, flexShrink: 1 },
  denseTabs: { paddingLeft: 4 },
  denseTarget: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  stretchedTarget: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.tint },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: colors.well,
  },
}));
