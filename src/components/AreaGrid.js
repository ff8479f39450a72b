import { useSession } from '../store/session';
import { TileGrid } from './TileGrid';

/** Tiles for those of the `areas` that the user's role may use. */
export function AreaGrid({ areas, onOpen }) {
  const role = useSession(session => session.user.role);
  const tiles = areas
    .filter(area => area.roles?.includes(role) ?? true)
    .map(area => ({ ...area, onPress: () => onOpen(area.screen) }));
  return <TileGrid tiles={tiles} />;
}
