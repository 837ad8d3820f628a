import { setTimeout } from 'node:timers/promises';
import { renderLogo } from '../../dev/demo/media/renderLogo';
import type { Workspace } from '../../domain/schemas/projects';
import type { Studio } from './studio';

/** Uploads a logo, by default the demo's, and resolves to the workspace once a worker has processed it. */
export async function uploadLogo(
  { admin, workspace }: Studio,
  bytes?: Uint8Array,
): Promise<Workspace> {
  await admin.put(
    `/workspaces/${workspace.id}/logo`,
    bytes ?? (await renderLogo()),
  );
  for (;;) {
    const [current] = (await admin.get('/workspaces')).items;
    if (!current.isLogoProcessing) {
      return current;
    }
    await setTimeout(50);
  }
}
