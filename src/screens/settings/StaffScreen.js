import { ROLE_LABELS } from '@nameplate/common/roles';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useList } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { workplacesOf } from './positions';

export function StaffScreen({ navigation: { navigate } }) {
  const stores = useSession(session => session.stores);
  const format = useFormat();
  const staff = useList('/staff');
  const invites = useList('/invites');
  const positionOf = person =>
    `${ROLE_LABELS[person.role]} · ${workplacesOf(person, stores)}`;

  return (
    <Screen
      title="Staff and roles"
      roundButton={{
        icon: UserPlus,
        label: 'Invite someone',
        onPress: () => navigate('InviteForm'),
      }}
    >
      <Page onRefresh={() => Promise.all([staff.refetch(), invites.refetch()])}>
        <Loaded query={staff}>
          {people => (
            <RowCard>
              {people.map(person => (
                <ListRow
                  key={person.id}
                  lead={<Avatar name={person.name} />}
                  title={person.name}
                  note={positionOf(person)}
                  aside={
                    person.isActive ? undefined : (
                      <Pill tone="quiet" label="Inactive" />
                    )
                  }
                  onPress={() => navigate('StaffForm', { person })}
                />
              ))}
            </RowCard>
          )}
        </Loaded>
        {invites.data?.length > 0 && <SectionTitle>Invited</SectionTitle>}
        <RowCard>
          {invites.data?.map(invite => (
            <ListRow
              key={invite.id}
              icon={Mail}
              title={invite.login}
              note={`${positionOf(invite)} · until ${format.date(invite.expiresAt)}`}
              onPress={() => navigate('InviteForm', { invite })}
            />
          ))}
        </RowCard>
      </Page>
    </Screen>
  );
}
