import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/units';
import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import { exportGpxFile, getExportParts } from '../../store/favoriteTransfer';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** The menu button, and its sheet with export and import. */
export function FavoritesMenu({ onImport }: { onImport(): void }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isOpen, setIsOpen] = useState(false);
  const [partSizes, setPartSizes] = useState<number[]>([]);
  const hasSeveralParts = partSizes.length > 1;

  function openMenu() {
    setPartSizes(getExportParts(store.getState()).map((part) => part.length));
    setIsOpen(true);
  }

  function exportPart(partIndex: number) {
    if (!hasSeveralParts) setIsOpen(false);
    void dispatch(exportGpxFile(partIndex));
  }

  function startImport() {
    setIsOpen(false);
    onImport();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Export or import" variant="surface" onPress={openMenu} />
      <Sheet title="Export or import" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Card style={styles.card}>
          {partSizes.map((placeCount, partIndex) => (
            <Fragment key={partIndex}>
              <ListRow
                leading={<IconBadge icon={Share} />}
                title={
                  hasSeveralParts ? `Export part ${partIndex + 1} of ${partSizes.length}` : 'Export as GPX'
                }
                subtitle={`${formatCount(placeCount, 'favorite')}, with notes and dates`}
                onPress={() => exportPart(partIndex)}
              />
              <Divider />
            </Fragment>
          ))}
          <ListRow
            leading={<IconBadge icon={FileDown} />}
            title="Import a GPX file"
            subtitle="From Pinyon or another map app"
            onPress={startImport}
          />
        </Card>
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          Favorites and notes stay on this phone. Export them for a backup, and before you switch phones.
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
