import { useMutation } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { probe } from '../../api/background';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCache } from '../../store/cache';
import { useIsOnline } from '../../store/connection';
import { useCopyAge } from '../../utils/outboxSummary';
import { showError } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';

const TABLES = { products: 'Products', units: 'Serials', parties: 'Contacts' };

const ONLINE = {
  icon: Cloud,
  tone: 'good',
  title: 'Online',
  withoutCopy: 'Copying your stock to this phone…',
};
const OFFLINE = {
  icon: CloudOff,
  tone: 'waiting',
  title: 'Offline',
  withoutCopy: 'Stock is not on this phone yet',
};

/** The connection, and what the phone has to work from without one. */
export function CopyCard() {
  const format = useFormat();
  const isOnline = useIsOnline();
  const age = useCopyAge();
  const { cache } = useCache();
  const retry = useMutation({
    mutationFn: probe,
    onSuccess: answer =>
      answer || showError('The server is still out of reach.'),
  });
  const { icon, tone, title, withoutCopy } = isOnline ? ONLINE : OFFLINE;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">
            {age ? `Stock as of ${age}` : withoutCopy}
          </Text>
        </Column>
        {!isOnline && (
          <Button
            kind="soft"
            icon={RefreshCw}
            label="Retry"
            isBusy={retry.isPending}
            onPress={retry.mutate}
          />
        )}
      </Row>
      <Divider />
      <Row>
        {Object.entries(TABLES).map(([table, label]) => (
          <Column key={table} fill>
            <Text variant="caption">{label}</Text>
            <Text variant="strong">
              {format.count(cache?.replica[table].size ?? 0)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
