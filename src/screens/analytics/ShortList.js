import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useToggle } from '../../utils/useToggle';

/** The first few `items`, each drawn by `children`, and the rest a tap away. */
export function ShortList({ items, atFirst = 5, children }) {
  const all = useToggle();
  if (items.length === 0) return null;
  return (
    <Column>
      {(all.isOpen ? items : items.slice(0, atFirst)).map(children)}
      {items.length > atFirst && (
        <Button
          kind="link"
          label={all.isOpen ? 'Show fewer' : `Show all ${items.length}`}
          onPress={all.isOpen ? all.close : all.open}
        />
      )}
    </Column>
  );
}
