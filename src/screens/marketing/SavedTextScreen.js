import {
  MARKETING_TONES,
  MARKETING_TYPES,
} from '@nameplate/common/schemas/marketing';
import Share from 'lucide-react-native/icons/share-2';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { ProductIcon } from '../../components/ProductIcon';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { SavedFooter } from '../../components/ai/SavedFooter';
import { copyText, shareText } from '../../utils/handOver';

export function SavedTextScreen({ navigation: { push }, route }) {
  const query = useRecord(`/ai/reports/${route.params.id}`);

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
        {({ output, content: { product, type, tone } }) => (
          <Page>
            <RowCard>
              <ListRow
                lead={<ProductIcon product={product} />}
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
            </Card>
            <SavedFooter report={query.data} noun="text" />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
