import { useDispatch, useSelector } from 'react-redux';

/** @type {() => import('./store.js').Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<import('./store.js').State>} */
export const useAppSelector = useSelector;
