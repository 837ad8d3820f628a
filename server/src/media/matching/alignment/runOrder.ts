import { maxBy, sumBy } from 'es-toolkit';
import { getRangeLength } from '../frameRanges';
import { projectFrame, type Run, type Timelines } from './alignment';

interface Chain {
  run: Run;
  fromFrame: number;
  weight: number;
  previous: Chain | undefined;
}

/** The fewest runs, and then the shortest, without which the rest keep their order in `from`. */
export function listMovedRuns(timelines: Timelines, runs: Run[]): Run[] {
  const runWeight = sumBy(runs, getRangeLength);
  const chains: Chain[] = [];
  for (const run of runs) {
    const fromFrame =
      projectFrame(timelines, run.alignment, run.startFrame) ?? 0;
    const previous = maxBy(
      chains.filter(chain => chain.fromFrame <= fromFrame),
      chain => chain.weight,
    );
    const weight = (previous?.weight ?? 0) + runWeight + getRangeLength(run);
    chains.push({ run, fromFrame, weight, previous });
  }
  const movedRuns = new Set(runs);
  for (
    let chain = maxBy(chains, ({ weight }) => weight);
    chain;
    chain = chain.previous
  ) {
    movedRuns.delete(chain.run);
  }
  return [...movedRuns];
}
