import { useEffect, useState } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';

type DrawingModule = typeof import('./MapDrawing');

interface LoadedDrawing {
  drawing: DrawingModule | undefined;
  failed: boolean;
}

/** Skia and the outlines are large, so they load when a map first shows. */
export function useMapDrawing(): LoadedDrawing {
  const { loadSkia } = usePlatform();
  const [drawing, setDrawing] = useState<DrawingModule>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    loadSkia()
      .then(() => import('./MapDrawing'))
      .then(setDrawing, () => setFailed(true));
  }, [loadSkia]);

  return { drawing, failed };
}
