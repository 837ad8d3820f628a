import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  DRAWING_TOOLS,
  type DrawingTool,
} from '../../../../domain/schemas/annotations';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable, type TouchableProps } from '../../../shared/ui/Touchable';
import { PEN_COLORS, type DrawingEditor } from '../drawingEditor';

// Two groups of this width share one line on a tablet or a phone on its side.
const GROUP_MIN_WIDTH = 310;

const TOOL_ICONS: Record<DrawingTool, IconName> = {
  pen: 'draw-outline',
  arrow: 'north-east',
  rectangle: 'rectangle-outline',
};

function ToolButton({
  icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  const color = touchableProps['aria-checked'] ? 'tint' : 'inkSoft';
  return (
    <Touchable {...touchableProps} style={styles.toolButton}>
      <Icon name={icon} color={color} />
      <Text
        size={11}
        weight="semibold"
        color={color}
        centered
        numberOfLines={1}
        style={styles.toolLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function AnnotationToolbar({
  editor,
}: {
  editor: DrawingEditor;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('annotations');
  const { tool, color, strokes, undoStack, redoStack } = useStore(editor.store);
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('colorGroup')} style={styles.group}>
        {PEN_COLORS.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={value === color}
            onPress={() => editor.store.setState({ color: value })}
            style={[styles.swatchRing, value === color && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </Touchable>
        ))}
      </View>
      <View style={styles.group}>
        <View role="radiogroup" aria-label={t('toolGroup')} style={styles.half}>
          {DRAWING_TOOLS.map(option => (
            <ToolButton
              key={option}
              role="radio"
              aria-checked={option === tool}
              icon={TOOL_ICONS[option]}
              label={t(`tools.${option}`)}
              onPress={() => editor.store.setState({ tool: option })}
            />
          ))}
        </View>
        <View style={styles.half}>
          <ToolButton
            icon="undo"
            label={t('undo')}
            disabled={undoStack.length === 0}
            onPress={() => editor.undoChange()}
          />
          <ToolButton
            icon="redo"
            label={t('redo')}
            disabled={redoStack.length === 0}
            onPress={() => editor.redoChange()}
          />
          <ToolButton
            icon="ink-eraser-outline"
            label={t('clear')}
            disabled={strokes.length === 0}
            onPress={() => editor.clearStrokes()}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.panel,
  },
  group: {
    flexGrow: 1,
    flexBasis: GROUP_MIN_WIDTH,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  half: { flex: 1, maxWidth: 240, flexDirection: 'row' },
  toolButton: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 3,
    paddingVertical: SPACE.xs,
  },
  // Spaces the tools evenly, and still lets the longest label fit on a narrow phone.
  toolLabel: { minWidth: 50 },
  swatchRing: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.ink },
  swatch: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.inkFaint,
  },
}));
