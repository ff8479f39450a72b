import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Truck from 'lucide-react-native/icons/truck';
import { Card } from '../../components/Card';
import { ListRow, RowCard } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { useSession } from '../../store/session';

/** Leads a new company to its first product, and then to its first stock. */
export function FirstSteps({ hasProducts }) {
  const { navigate } = useNavigation();
  const canStart = isManager(useSession(session => session.user));

  if (!hasProducts) {
    return (
      <Card>
        <EmptyState
          icon={PackagePlus}
          title="Your shelves are empty"
          message={
            canStart
              ? 'Start with something that you sell. Then receive it by serial.'
              : 'A manager has yet to add products.'
          }
          action={
            canStart && {
              label: 'Add your first product',
              onPress: () => navigate('ProductForm'),
            }
          }
        />
      </Card>
    );
  }
  if (!canStart) return null;
  return (
    <RowCard>
      <ListRow
        icon={Truck}
        title="Receive your first delivery"
        note="A purchase brings units in by serial"
        onPress={() =>
          navigate('DocumentEditor', { start: { type: 'purchase' } })
        }
      />
      <ListRow
        icon={ClipboardList}
        title="Count your opening stock"
        note="For what is already on the shelves"
        onPress={() =>
          navigate('DocumentEditor', {
            start: { type: 'stocktake', isOpening: true },
          })
        }
      />
    </RowCard>
  );
}
