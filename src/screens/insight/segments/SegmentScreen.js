import { isManager } from '@nameplate/common/roles';
import Users from 'lucide-react-native/icons/users';
import { useList, useRecord } from '../../../api/queries';
import { Column } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { useSession } from '../../../store/session';
import { useInsightFormat } from '../useInsightFormat';
import { useToggle } from '../../../utils/useToggle';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { ScreenWithDefinitions } from '../ScreenWithDefinitions';
import { ComparisonCard } from './ComparisonCard';
import { MemberCard } from './MemberCard';

/** The customers who meet some `rules`. A saved segment also brings its `id`, `name` and `createdBy`. */
export function SegmentScreen({ route, navigation: { navigate, replace } }) {
  const format = useInsightFormat();
  const { id, rules, createdBy, name = format.segment(rules) } = route.params;
  const user = useSession(session => session.user);
  const members = useList('/ai/customers', rules);
  const { data: comparison } = useRecord('/ai/customers/comparison', rules);
  const deleting = useToggle();
  const mayDelete = id && (isManager(user) || createdBy === user.id);

  return (
    <ScreenWithDefinitions
      title="Segment"
      topics={['purchases', 'predictions', 'standings']}
      secondary={
        mayDelete
          ? { label: 'Delete segment', onPress: deleting.open }
          : {
              label: 'Refine or save',
              onPress: () => replace('SegmentForm', { rules }),
            }
      }
      primary={{
        label: 'Analyse',
        disabled: !members.data?.length,
        onPress: () => navigate('Insight', { segment: id ?? rules }),
      }}
    >
      <PagedList
        query={members}
        header={
          comparison && (
            <Column gap="sm">
              <ComparisonCard name={name} comparison={comparison} />
              <AllowanceNote />
            </Column>
          )
        }
        empty={{
          icon: Users,
          title: 'Nobody is in this segment',
          message: 'Customers join and leave it as they buy.',
        }}
      >
        {member => (
          <MemberCard
            member={member}
            onPress={() =>
              navigate('Call', {
                customerId: member.id,
                storeId: rules.storeId,
              })
            }
          />
        )}
      </PagedList>
      <DeleteDialog
        toggle={deleting}
        path={`/ai/segments/${id}`}
        title="Delete this segment?"
      />
    </ScreenWithDefinitions>
  );
}
