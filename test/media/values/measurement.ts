import type { Page } from '@playwright/test';
import type { ApiActor } from '../../../dev/apiActor';
import type { AssetWithUrls } from '../../../domain/schemas/assets';
import { runCommand } from '../../support/runCommand';

export interface CheckContext {
  actor: ApiActor;
  page: Page;
  asset: AssetWithUrls;
  originalPath: string;
}

export interface Measurement {
  passed: boolean;
  /** The measured value, then the expected one. */
  text: string;
}

export interface Preview {
  label: string;
  url: string;
  width: number | null;
  height: number | null;
}

export async function measurePreviews(
  previews: Preview[],
  measurePreview: (preview: Preview) => Promise<Measurement>,
) {
  const measurements: Measurement[] = [];
  for (const preview of previews) {
    const { passed, text } = await measurePreview(preview);
    measurements.push({ passed, text: `${preview.label}: ${text}` });
  }
  return measurements;
}

/** `input` is a path or a URL. */
export function decodeRaw(input: string, outputOptions: string) {
  return runCommand('ffmpeg', [
    ...['-nostdin', '-v', 'error', '-i', input],
    ...outputOptions.split(' '),
    'pipe:1',
  ]);
}
