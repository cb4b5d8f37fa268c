import type { LocationPermission, Position } from '../domain/position';

export type PositionResult =
  { status: 'fixed'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

/** Works without a network. No method rejects. */
export interface LocationProvider {
  /** Never shows the system prompt. Approximate access counts as granted. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getPosition(): Promise<PositionResult>;
  /** Returns the function that stops the updates. */
  watchPosition(listener: (result: PositionResult) => void): () => void;
}
