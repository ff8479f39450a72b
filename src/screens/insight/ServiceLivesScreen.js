import { serviceLives } from '@nameplate/common/schemas/insight';
import { StyleSheet, View } from 'react-native';
import { api } from '../../api/client';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';

const TITLE = 'Service life';
const PATH = '/ai/service-lives';

function ServiceLivesForm({ items }) {
  const form = useSchemaForm(serviceLives, { items });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      save={values => api.put(PATH, values)}
      done="Service life saved"
    >
      <Text variant="note">
        A replacement is suggested as a unit nears these years. Leave a category
        empty for the usual life of each kind of appliance, or enter 0 for
        never.
      </Text>
      <Card title="Years by category">
        {items.length === 0 && (
          <Text variant="note">
            Give your products categories, and they are listed here.
          </Text>
        )}
        <Row wrap align="flex-end" style={styles.grid}>
          {items.map(({ category, usualYears }, index) => (
            <View key={category} style={styles.cell}>
              <NumberField
                form={form}
                name={`items.${index}.years`}
                label={category}
                placeholder={usualYears ? `Usually ${usualYears}` : 'Not set'}
              />
            </View>
          ))}
        </Row>
      </Card>
    </FormScreen>
  );
}

export function ServiceLivesScreen() {
  // The form takes its values once, so it must not start from an old answer.
  const query = useRecord(PATH, undefined, { gcTime: 0 });
  return (
    <FormLoader title={TITLE} query={query}>
      {({ items }) => <ServiceLivesForm items={items} />}
    </FormLoader>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'space-between' },
  cell: { width: '48%' },
});
