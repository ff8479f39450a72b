import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useToggle } from '../../utils/useToggle';

const SHOWN_AT_FIRST = 5;

/** The first few `items`, each drawn by `children`, and the rest a tap away. */
export function ShortList({ items, children }) {
  const all = useToggle();
  return (
    <Column>
      {(all.isOpen ? items : items.slice(0, SHOWN_AT_FIRST)).map(children)}
      {items.length > SHOWN_AT_FIRST && (
        <Button
          kind="link"
          label={all.isOpen ? 'Show fewer' : `Show all ${items.length}`}
          onPress={all.isOpen ? all.close : all.open}
        />
      )}
    </Column>
  );
}
