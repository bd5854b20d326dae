import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, AppThunkDispatch } from '../store/createStore';
import type { RootState } from '../store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppThunkDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
