import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator } from 'react-native';

import type { ImportResult } from '../../store/favoriteTransfer';
import { useTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ImportSummaryView } from './ImportSummaryView';

const TITLES = { running: 'Importing…', imported: 'Import complete', failed: 'Couldn’t import' };

interface ImportSheetProps {
  isOpen: boolean;
  /** `null` while the import runs. */
  result: ImportResult | null;
  onClose(): void;
  onRetry(): void;
}

export function ImportSheet({ isOpen, result, onClose, onRetry }: ImportSheetProps) {
  const { colors } = useTheme();
  return (
    <Sheet title={TITLES[result?.status ?? 'running']} isOpen={isOpen} onClose={onClose}>
      {result === null && (
        <Card>
          <ListRow
            leading={<ActivityIndicator aria-hidden color={colors.primary} />}
            title="Reading your waypoints"
          />
        </Card>
      )}
      {result?.status === 'imported' && (
        <>
          <ImportSummaryView summary={result.summary} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
      {result?.status === 'failed' && (
        <>
          <Card role="alert">
            <ListRow
              leading={<IconBadge icon={FileX} tone="warning" />}
              title={result.message}
              subtitle="Your favorites haven’t changed."
            />
          </Card>
          <Button label="Choose a file" onPress={onRetry} />
        </>
      )}
    </Sheet>
  );
}
