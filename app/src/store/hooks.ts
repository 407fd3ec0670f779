import { useDispatch, useSelector } from 'react-redux';
import type { AppStore } from './openStore';

export type AppState = ReturnType<AppStore['getState']>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
