import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Crop } from '../../../../domain/schemas/crops';
import type { Size } from '../../../shared/geometry';
import { PreferenceRow } from '../../../shared/preferences/PreferenceRow';
import { SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { RowGroup, SectionTitle } from '../../../shared/ui/RowGroup';
import { RepeatButton } from '../../playback/components/transport/RepeatButton';
import { ASPECT_RATIOS } from '../aspectRatios';
import {
  CENTER_POSITION,
  changeAspectRatio,
  layOutCrop,
  stepCrop,
  type Axis,
} from '../cropGeometry';
import {
  DARKEN_PREFERENCE,
  SAFE_AREAS_PREFERENCE,
  THIRDS_PREFERENCE,
} from '../preferences';

const POSITION_ICONS = {
  x: {
    backward: 'chevron-left',
    center: 'align-horizontal-center',
    forward: 'chevron-right',
  },
  y: {
    backward: 'keyboard-arrow-up',
    center: 'align-vertical-center',
    forward: 'keyboard-arrow-down',
  },
} as const;

interface Props {
  picture: Size;
  crop: Crop | null;
  onChange: (crop: Crop | null) => void;
}

function AspectRatioChips({ picture, crop, onChange }: Props): ReactNode {
  const { t } = useTranslation('guides');
  return (
    <View role="radiogroup" aria-label={t('frame')} style={styles.chips}>
      {[{ label: t('off'), value: undefined }, ...ASPECT_RATIOS].map(
        ({ label, value }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={value === crop?.aspectRatio}
            active={value === crop?.aspectRatio}
            label={label}
            onPress={() =>
              onChange(value ? changeAspectRatio(crop, value, picture) : null)
            }
            style={styles.chip}
          />
        ),
      )}
    </View>
  );
}

function PositionButtons({
  crop,
  axis,
  onChange,
}: {
  crop: Crop;
  axis: Axis;
  onChange: (crop: Crop) => void;
}): ReactNode {
  const { t } = useTranslation('guides');
  const icons = POSITION_ICONS[axis];
  return (
    <View style={styles.buttons}>
      <RepeatButton
        icon={icons.backward}
        label={t(`${axis}.backward`)}
        onStep={() => onChange(stepCrop(crop, -1))}
      />
      <IconButton
        icon={icons.center}
        iconSize={20}
        label={t('center')}
        onPress={() => onChange({ ...crop, position: CENTER_POSITION })}
      />
      <RepeatButton
        icon={icons.forward}
        label={t(`${axis}.forward`)}
        onStep={() => onChange(stepCrop(crop, 1))}
      />
    </View>
  );
}

/** The choices of frame and guides, for the Display sheet. */
export function GuideRows(props: Props): ReactNode {
  const { t } = useTranslation('guides');
  const { picture, crop, onChange } = props;
  const { axis, travel } = layOutCrop(crop, picture);
  return (
    <View style={styles.section}>
      <SectionTitle>{t('frame')}</SectionTitle>
      <AspectRatioChips {...props} />
      <RowGroup flat>
        {crop && travel > 0 && (
          <Row
            label={t('position')}
            trailing={
              <PositionButtons crop={crop} axis={axis} onChange={onChange} />
            }
          />
        )}
        {crop && (
          <PreferenceRow label={t('darken')} preference={DARKEN_PREFERENCE} />
        )}
        <PreferenceRow
          label={t('safeAreas')}
          preference={SAFE_AREAS_PREFERENCE}
        />
        <PreferenceRow label={t('thirds')} preference={THIRDS_PREFERENCE} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xs,
    rowGap: 12,
  },
  chip: {
    flexGrow: 1,
    minWidth: 34,
    paddingHorizontal: 2,
    justifyContent: 'center',
  },
  buttons: { flexDirection: 'row', marginRight: -SPACE.sm },
});
