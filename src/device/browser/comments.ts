import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { CommentServices } from '../../shared/device/comments';

export const commentServices: CommentServices = {
  linkViewer: {
    kind: 'external',
    openUrl: url => window.open(url, '_blank', 'noopener,noreferrer'),
  },
  loadSkia: async () => {
    const { LoadSkiaWeb } =
      await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  },
};
