import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { Image, StyleSheet } from 'react-native';
import { usePdf } from '../../api/pdf';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { StoreChoice, useStoreChoice } from '../../components/StoreChoice';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { shareText } from '../../utils/handOver';

export function RepairLinkScreen() {
  const company = useSession(session => session.company);
  const choice = useStoreChoice();
  const { id, name } = choice.store;
  const query = useRecord(`/stores/${id}/repair-link`);
  const poster = usePdf(`/stores/${id}/repair-poster`, `Repairs at ${name}`);

  return (
    <Screen
      title="Repair request link"
      secondary={{
        label: 'Print poster',
        icon: Printer,
        isBusy: poster.isBusy,
        onPress: poster.print,
      }}
      primary={{
        label: 'Share link',
        icon: Share2,
        disabled: !query.data,
        onPress: () =>
          shareText(`Ask ${company.name} for a repair: ${query.data.url}`),
      }}
    >
      <Page>
        <StoreChoice {...choice} />
        <Loaded query={query}>
          {({ url, qrCode }) => (
            <Card>
              <Image
                aria-label="QR code of the link"
                source={{ uri: qrCode }}
                style={styles.code}
              />
              <Text variant="heading" align="center">
                Repairs at {name}
              </Text>
              <Text variant="note" align="center">
                Customers scan this or open the link, with no app or sign-in.
                What they send arrives as a requested job.
              </Text>
              <Text variant="caption" align="center" selectable>
                {url}
              </Text>
            </Card>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { width: 232, height: 232, alignSelf: 'center' },
});
