import ExternalLink from 'lucide-react-native/icons/external-link';

import { useAppDispatch } from '../../hooks/useStore';
import { openWebLink } from '../../store/handOffs';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  /** With `null` the row is plain text. */
  url: string | null;
}

/** A row that opens a web page. */
export function LinkRow({ url, ...text }: LinkRowProps) {
  const dispatch = useAppDispatch();
  if (url === null) return <ListRow {...text} />;
  return (
    <ListRow
      {...text}
      role="link"
      trailing={<Icon icon={ExternalLink} color="primary" size={18} />}
      onPress={() => void dispatch(openWebLink(url))}
    />
  );
}
