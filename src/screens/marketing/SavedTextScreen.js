import { isManager } from '@nameplate/common/roles';
import {
  MARKETING_TONES,
  MARKETING_TYPES,
} from '@nameplate/common/schemas/marketing';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Share from 'lucide-react-native/icons/share-2';
import { useRecord } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { copyText, shareText } from '../../utils/handOver';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { DeleteDialog } from '../../components/DeleteDialog';

export function SavedTextScreen({ navigation: { push }, route }) {
  const format = useFormat();
  const user = useSession(session => session.user);
  const deleting = useToggle();
  const path = `/ai/reports/${route.params.id}`;
  const query = useRecord(path);

  const actionsFor = ({ output: text, content: { product, type, tone } }) => ({
    action: { icon: Share, label: 'Share', onPress: () => shareText(text) },
    secondary: {
      label: 'Use again',
      onPress: () =>
        push('Marketing', { productId: product.id, type, tone, text }),
    },
    primary: { label: 'Copy', onPress: () => copyText(text) },
  });

  return (
    <Screen title="Saved text" {...(query.data && actionsFor(query.data))}>
      <Loaded query={query}>
        {({ output, content: { product, type, tone }, ...saved }) => (
          <Page>
            <RowCard>
              <ListRow
                icon={Refrigerator}
                title={product.name}
                onPress={() => push('Product', { id: product.id })}
              />
            </RowCard>
            <Card
              title={MARKETING_TYPES[type]}
              aside={tone && <Pill label={MARKETING_TONES[tone]} />}
            >
              <Text selectable variant={type === 'slogan' ? 'figure' : 'body'}>
                {output}
              </Text>
              <Text variant="caption">
                Saved by {saved.createdByName} on {format.date(saved.createdAt)}
                . Any price is as it was then.
              </Text>
            </Card>
            {(isManager(user) || saved.createdBy === user.id) && (
              <Button
                kind="danger"
                label="Delete text"
                onPress={deleting.open}
              />
            )}
          </Page>
        )}
      </Loaded>
      <DeleteDialog toggle={deleting} path={path} title="Delete this text?" />
    </Screen>
  );
}
