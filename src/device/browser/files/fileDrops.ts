import type {
  FileDropHandlers,
  PickResult,
} from '../../../shared/device/files';
import { registerBlob } from './fileRegistry';

/** The files at any depth, without hidden ones such as `.DS_Store`. */
async function listDirectoryFiles(
  directory: FileSystemDirectoryEntry,
): Promise<File[]> {
  const reader = directory.createReader();
  const files: File[] = [];
  for (;;) {
    // Each call returns one page of entries.
    const entries = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (entries.length === 0) {
      return files;
    }
    for (const entry of entries.filter(({ name }) => !name.startsWith('.'))) {
      if (entry.isDirectory) {
        files.push(
          ...(await listDirectoryFiles(entry as FileSystemDirectoryEntry)),
        );
      } else {
        files.push(
          await new Promise<File>((resolve, reject) =>
            (entry as FileSystemFileEntry).file(resolve, reject),
          ),
        );
      }
    }
  }
}

async function readDroppedItems(
  items: DataTransferItem[],
): Promise<PickResult> {
  try {
    // The items are readable only until the event handler returns.
    const files = await Promise.all(
      items.map(item => {
        const entry = item.webkitGetAsEntry();
        return entry?.isDirectory
          ? listDirectoryFiles(entry as FileSystemDirectoryEntry)
          : (item.getAsFile() ?? []);
      }),
    );
    return { files: files.flat().map(file => registerBlob(file, file.name)) };
  } catch {
    return { files: [], problem: 'unreadable' };
  }
}

export function watchFileDrops(
  view: unknown,
  { onDragChange, onDrop }: FileDropHandlers,
): () => void {
  // In react-native-web, a View's ref is its element.
  const element = view as HTMLElement;
  const subscription = new AbortController();
  const addDragListener = (
    type: 'dragover' | 'dragleave' | 'drop',
    listener: (event: DragEvent, transfer: DataTransfer) => void,
  ): void =>
    element.addEventListener(
      type,
      event => {
        if (event.dataTransfer?.types.includes('Files')) {
          event.preventDefault();
          listener(event, event.dataTransfer);
        }
      },
      { signal: subscription.signal },
    );

  addDragListener('dragover', () => onDragChange(true));
  addDragListener('dragleave', event =>
    onDragChange(element.contains(event.relatedTarget as Node | null)),
  );
  addDragListener('drop', (_event, transfer) => {
    onDragChange(false);
    readDroppedItems([...transfer.items]).then(onDrop);
  });
  return () => subscription.abort();
}
