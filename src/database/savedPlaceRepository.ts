import type { CustomWaypoint, Favorite } from '../domain/favorite';
import { getPlaceId, isFavorite, type SavedPlace } from '../domain/savedPlace';
import type { SqlDatabase } from '../platform/sqlDatabase';

export async function readSavedPlaces(database: SqlDatabase): Promise<SavedPlace[]> {
  const [favorites, waypoints] = await Promise.all([
    database.query<Favorite>(
      'SELECT site_id AS siteId, name, state, lat, lon, note, added_at AS addedAt FROM favorites',
    ),
    database.query<CustomWaypoint>(
      'SELECT id, name, lat, lon, note, added_at AS addedAt FROM custom_waypoints',
    ),
  ]);
  return [...favorites, ...waypoints];
}

/** Inserts or replaces `places` in one transaction. */
export function writeSavedPlaces(database: SqlDatabase, places: readonly SavedPlace[]): Promise<void> {
  const getRow = (place: SavedPlace) => [
    getPlaceId(place),
    place.name,
    place.lat,
    place.lon,
    place.note,
    place.addedAt,
  ];
  return database.executeBatch([
    {
      sql: 'REPLACE INTO favorites (site_id, name, lat, lon, note, added_at, state) VALUES (?, ?, ?, ?, ?, ?, ?)',
      parameterRows: places.filter(isFavorite).map((favorite) => [...getRow(favorite), favorite.state]),
    },
    {
      sql: 'REPLACE INTO custom_waypoints (id, name, lat, lon, note, added_at) VALUES (?, ?, ?, ?, ?, ?)',
      parameterRows: places.filter((place) => !isFavorite(place)).map(getRow),
    },
  ]);
}

export function deleteSavedPlace(database: SqlDatabase, place: SavedPlace): Promise<void> {
  const sql = isFavorite(place)
    ? 'DELETE FROM favorites WHERE site_id = ?'
    : 'DELETE FROM custom_waypoints WHERE id = ?';
  return database.executeBatch([{ sql, parameterRows: [[getPlaceId(place)]] }]);
}
