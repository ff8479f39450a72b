import { addDays } from '@nameplate/common/dates';
import { stacked } from '@nameplate/common/prose';
import { countOf } from '@nameplate/common/text';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useList } from '../../api/queries';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowCard } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { DateBox } from '../../components/forms/DateBox';
import { useSession } from '../../store/session';
import { space } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { JobStatusPill } from './JobStatusPill';
import { hoursOf, titleOf } from './wording';

function TechnicianDay({ technician: { name, jobs }, onOpen }) {
  const format = useFormat();
  return (
    <Column gap="sm">
      <SectionTitle>
        {name} · {countOf(jobs.length, 'visit')}
      </SectionTitle>
      {jobs.some(job => job.hasClash) && (
        <Banner icon={TriangleAlert}>Some of these visits overlap.</Banner>
      )}
      <RowCard>
        {jobs.map(job => (
          <ListRow
            key={job.id}
            title={`${hoursOf(job, format)} · ${job.customerName}`}
            note={stacked(titleOf(job), job.address)}
            aside={<JobStatusPill job={job} />}
            onPress={() => onOpen(job)}
          />
        ))}
      </RowCard>
    </Column>
  );
}

export function JobDayScreen({ navigation }) {
  const storeId = useSession(session => session.storeId);
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const query = useList('/jobs/day', { date, storeId });
  const weekday = date === format.today() ? 'Today' : format.date(date, 'dddd');

  return (
    <Screen
      title="Day view"
      toolbar={
        <Row align="flex-end" style={styles.days}>
          <DateBox fill label={weekday} value={date} onChange={setDate} />
          <IconButton
            icon={ChevronLeft}
            label="Previous day"
            onPress={() => setDate(addDays(date, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label="Next day"
            onPress={() => setDate(addDays(date, 1))}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        empty={{
          icon: CalendarRange,
          title: 'No visits on this day',
          message: 'A job shows here once it has a technician and a time.',
          action: {
            label: 'See requested jobs',
            onPress: () => navigation.push('Jobs', { status: 'requested' }),
          },
        }}
      >
        {technician => (
          <TechnicianDay
            technician={technician}
            onOpen={({ id }) => navigation.push('Job', { id })}
          />
        )}
      </PagedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ days: { paddingBottom: space.sm } });
