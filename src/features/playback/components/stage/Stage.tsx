import type { ReactNode } from 'react';
import { useStageGeometry } from '../../hooks/useStageGeometry';
import { StageFrame } from './StageFrame';
import { StageIndicators } from './StageIndicators';
import { StageSurface, type SurfaceProps } from './StageSurface';

interface Props extends SurfaceProps {
  /** Shown at the top while no indicator needs that place. */
  caption?: string;
}

function MeasuredStage({ caption, ...props }: Props): ReactNode {
  const { playback, size } = props;
  const geometry = useStageGeometry(playback, size);
  return (
    <>
      <StageSurface {...props} />
      <StageIndicators
        caption={caption}
        playback={playback}
        geometry={geometry}
      />
    </>
  );
}

/** Shows one asset at a time, with zoom, pan, paging and double-tap. It fills its parent. */
export function Stage(props: Omit<Props, 'size'>): ReactNode {
  return (
    <StageFrame
      renderContent={size => <MeasuredStage {...props} size={size} />}
    />
  );
}
