import { ROLE_LABELS } from '@nameplate/common/roles';
import { Fragment } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../store/session';
import { SignOut } from './SignOut';
import { workplacesOf } from './positions';
import { sectionsFor } from './sections';

export function SettingsScreen({ navigation: { navigate } }) {
  const { user, company, stores } = useSession();
  return (
    <Screen title="Settings">
      <Page>
        <Card
          lead={<Avatar name={user.name} />}
          title={user.name}
          aside={<Pill label={ROLE_LABELS[user.role]} />}
        >
          <Facts>
            <Fact label="Company" value={company.name} />
            <Fact label="Works in" value={workplacesOf(user, stores)} />
            <Fact wide label="Signs in as" value={user.authUserId} />
          </Facts>
        </Card>
        {sectionsFor(user.role).map(({ heading, rows }) => (
          <Fragment key={heading}>
            <SectionTitle>{heading}</SectionTitle>
            <RowCard>
              {rows.map(({ screen, icon, title, note }) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  title={title}
                  note={note}
                  onPress={() => navigate(screen)}
                />
              ))}
            </RowCard>
          </Fragment>
        ))}
        <SignOut />
      </Page>
    </Screen>
  );
}
