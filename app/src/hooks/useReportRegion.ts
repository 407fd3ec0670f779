import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pickReportRegion } from '../store/userActions';

/** The region last picked on the Report tab, remembered across launches. */
export function useReportRegion(): [string, (regionCode: string) => void] {
  const dispatch = useAppDispatch();
  const regionCode = useAppSelector(state => state.device.lastRegionCode);
  const pick = useCallback(
    (code: string) => void dispatch(pickReportRegion(code)),
    [dispatch],
  );
  return [regionCode, pick];
}
