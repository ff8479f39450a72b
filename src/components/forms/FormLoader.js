import { Screen } from '../Screen';
import { Loaded } from '../States';

/** Stands in for a form whose first values come from a `query`, until `children` can draw it. */
export function FormLoader({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query} />
    </Screen>
  );
}
