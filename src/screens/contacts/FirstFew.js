import { useRecord } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Loading } from '../../components/States';
import { Text } from '../../components/Text';

function Nothing({ query, emptyText }) {
  if (query.isPending) return <Loading />;
  return (
    <Card>
      <Row>
        <Text variant="note" fill>
          {query.error?.message ?? emptyText}
        </Text>
        {query.isError && (
          <Button kind="link" label="Retry" onPress={query.refetch} />
        )}
      </Row>
    </Card>
  );
}

/** A section with the first few items of a list, and the link to `all` of them once there are more. */
export function FirstFew({ title, path, params, all, emptyText, children }) {
  const query = useRecord(path, params);
  const { items = [], nextCursor } = query.data ?? {};
  return (
    <>
      <SectionTitle action={nextCursor && all}>{title}</SectionTitle>
      {items.length > 0 ? (
        children(items)
      ) : (
        <Nothing query={query} emptyText={emptyText} />
      )}
    </>
  );
}
