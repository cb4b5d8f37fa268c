import SearchX from 'lucide-react-native/icons/search-x';

import { useNoMatchAdvice } from '../../hooks/useNoMatchAdvice';
import { Notice } from '../common/Notice';

export function NoMatchNotice() {
  const { title, button } = useNoMatchAdvice();
  return <Notice icon={SearchX} message={title} button={button} isFloating />;
}
