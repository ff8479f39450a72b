import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';

/** A section with the first few items of a list, and the link to `all` of them once there are more. */
export function FirstFew({ title, path, params, all, emptyText, children }) {
  const query = useRecord(path, params);
  return (
    <>
      <SectionTitle action={query.data?.nextCursor && all}>
        {title}
      </SectionTitle>
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            children(items)
          ) : (
            <Card>
              <Text variant="note">{emptyText}</Text>
            </Card>
          )
        }
      </Loaded>
    </>
  );
}
