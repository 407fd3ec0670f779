import { useEffect, useState } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';

type DrawingModule = typeof import('./MapDrawing');

interface LoadedDrawing {
  drawing: DrawingModule | undefined;
  failed: boolean;
  retry(): void;
}

/** Skia and the outlines are large, so they load when a map first shows. */
export function useMapDrawing(): LoadedDrawing {
  const { loadSkia } = usePlatform();
  const [drawing, setDrawing] = useState<DrawingModule>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    loadSkia()
      .then(() => import('./MapDrawing'))
      .then(setDrawing, () => setFailed(true));
  }, [loadSkia, failed]);

  return { drawing, failed, retry: () => setFailed(false) };
}
