import { getSessionLight } from '../../store/historySelectors';
import { selectCheckInsById } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';

export function useSessionLight(session) {
  return useSelector((state) => getSessionLight(session, selectCheckInsById(state)));
}
