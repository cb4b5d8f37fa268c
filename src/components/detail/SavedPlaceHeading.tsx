import Info from 'lucide-react-native/icons/info';

import { formatDate } from '../../domain/dates';
import { formatCoordinate } from '../../domain/labels';
import { getPlaceId, isFavorite, type SavedPlace } from '../../domain/savedPlace';
import { getStateName } from '../../domain/states';
import { Card } from '../common/Card';
import { StatusRow } from '../common/StatusRow';
import { Tag } from '../common/Tag';
import { RenameSpotButton } from '../favorites/RenameSpotButton';
import { DetailHeading } from './DetailHeading';
import { FactTiles } from './FactTiles';

const REMOVED_SITE_NOTICE = 'This site may have closed or started charging. Check before you go.';
const OWN_SPOT_NOTICE = 'This is not a verified free site. Check that camping is allowed before you go.';

/** Heads a favorite whose site is gone, or a custom waypoint. */
export function SavedPlaceHeading({ place, onShowOnMap }: { place: SavedPlace; onShowOnMap(): void }) {
  const isRemovedSite = isFavorite(place);
  return (
    <>
      <DetailHeading
        name={place.name}
        subtitle={
          isRemovedSite ? `${getStateName(place.state)} · no longer in database` : formatCoordinate(place)
        }
        onShowOnMap={onShowOnMap}
        tags={
          isRemovedSite ? <Tag label="Removed site" tone="warning" /> : <Tag label="Your spot" tone="muted" />
        }
        trailing={<RenameSpotButton id={getPlaceId(place)} />}
      />
      <FactTiles destination={place} facts={[{ label: 'Saved', value: formatDate(place.addedAt) }]} />
      <Card>
        <StatusRow icon={Info} message={isRemovedSite ? REMOVED_SITE_NOTICE : OWN_SPOT_NOTICE} />
      </Card>
    </>
  );
}
