import type { SiteSummary } from '../../domain/site';
import { Sheet } from '../common/Sheet';
import { SiteRow } from '../sites/SiteRow';

interface SiteChooserSheetProps {
  sites: readonly SiteSummary[];
  isOpen: boolean;
  onChoose(siteId: string): void;
  onClose(): void;
}

/** Lists sites that are too close together for any zoom to separate. */
export function SiteChooserSheet({ sites, isOpen, onChoose, onClose }: SiteChooserSheetProps) {
  return (
    <Sheet title={`${sites.length} sites at this spot`} isOpen={isOpen} onClose={onClose}>
      {sites.map((site) => (
        <SiteRow key={site.id} site={site} onPress={onChoose} />
      ))}
    </Sheet>
  );
}
