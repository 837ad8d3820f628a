import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getFrameDurationMs, getTimebase } from '../../../../domain/frames';
import { RepeatButton } from '../../playback/components/transport/RepeatButton';
import type { CompareSession } from '../compareContext';
import { getTimeline } from '../engine/alignment';
import { BarCaption } from './BarCaption';

const STEP_ICONS = {
  earlier: { second: 'fast-rewind', frame: 'chevron-left' },
  later: { second: 'fast-forward', frame: 'chevron-right' },
} as const;

interface Props {
  compare: CompareSession;
  offsetFrames: number;
}

/** Shifts the older version by frames or seconds, while matching is off. */
export function OffsetStepper({
  compare: { playbacks, setOffsetFrames },
  offsetFrames,
}: Props): ReactNode {
  const { t } = useTranslation('compare', { keyPrefix: 'offset' });
  const clip = useStore(playbacks.to.controller.store, state => state.clip);
  const timeline = getTimeline(clip);
  const number = playbacks.from.version.versionNumber;
  const frameCount = Math.abs(offsetFrames);
  const sign = offsetFrames < 0 ? '−' : '+';
  const amount = clip.timeline
    ? t('frames', { count: frameCount })
    : t('seconds', {
        seconds: ((frameCount * getFrameDurationMs(timeline)) / 1000).toFixed(
          2,
        ),
      });

  const renderStep = (
    direction: 'earlier' | 'later',
    unit: 'second' | 'frame',
  ): ReactNode => {
    const stepFrames =
      (direction === 'later' ? 1 : -1) *
      (unit === 'second' ? getTimebase(timeline) : 1);
    const stepName = unit === 'frame' && !clip.timeline ? 'soundFrame' : unit;
    return (
      <RepeatButton
        icon={STEP_ICONS[direction][unit]}
        label={t(direction, { number, step: t(`steps.${stepName}`) })}
        onStep={() => setOffsetFrames(offsetFrames + stepFrames)}
      />
    );
  };

  return (
    <>
      {renderStep('earlier', 'second')}
      {renderStep('earlier', 'frame')}
      <BarCaption
        title={offsetFrames === 0 ? amount : sign + amount}
        subtitle={t('title', { number })}
      />
      {renderStep('later', 'frame')}
      {renderStep('later', 'second')}
    </>
  );
}
