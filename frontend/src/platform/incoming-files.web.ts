import { useEffect, useState } from 'react';
import type { LocalFile } from './types';

const holdsFiles = ({ dataTransfer }: DragEvent): boolean =>
  [...(dataTransfer?.items ?? [])].some(({ kind, type }) => kind === 'file' && !type.startsWith('image/'));

/** Receives files dropped anywhere on the page, pictures aside. Gives whether some are being dragged over it. */
export function useIncomingFiles(receive: (files: LocalFile[]) => void): boolean {
  const [dragging, setDragging] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const on = (type: 'dragover' | 'dragleave' | 'drop', listener: (event: DragEvent) => void): void =>
      document.addEventListener(type, listener, { signal: listening.signal });
    on('dragover', (event) => {
      if (!holdsFiles(event)) return;
      event.preventDefault();
      setDragging(true);
    });
    on('dragleave', ({ relatedTarget }) => relatedTarget || setDragging(false));
    on('drop', (event) => {
      setDragging(false);
      if (!holdsFiles(event)) return;
      event.preventDefault();
      const files = [...event.dataTransfer!.files];
      receive(files.map((file) => ({ name: file.name, type: file.type, size: file.size, source: file })));
    });
    return () => listening.abort();
  });
  return dragging;
}
