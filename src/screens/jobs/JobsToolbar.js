import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { Chip, ChipRow } from '../../components/Chips';
import { SearchBox } from '../../components/SearchBox';
import { useSession } from '../../store/session';
import { useToggle } from '../../utils/useToggle';
import { SerialScanner } from './SerialScanner';

/** Searches and narrows the list, whose filters are the route's params, and leads to the other views. */
export function JobsToolbar({ search }) {
  const { navigate, setParams } = useNavigation();
  const { customer, technician } = useRoute().params;
  const userId = useSession(session => session.user.id);
  const scanner = useToggle();
  const isMine = technician?.id === userId;
  return (
    <>
      <SearchBox
        placeholder="Customer, serial or appliance"
        {...search.box}
        onScan={scanner.open}
      />
      <ChipRow>
        {customer && (
          <Chip
            icon={X}
            label={customer.name}
            onPress={() => setParams({ customer: null })}
          />
        )}
        {technician && !isMine && (
          <Chip
            icon={X}
            label={technician.name}
            onPress={() => setParams({ technician: null })}
          />
        )}
        <Chip
          label="My jobs"
          isSelected={isMine}
          onPress={() =>
            setParams({ technician: isMine ? null : { id: userId } })
          }
        />
        <Chip
          icon={CalendarRange}
          label="Day view"
          onPress={() => navigate('JobDay')}
        />
        <Chip icon={Star} label="Ratings" onPress={() => navigate('Ratings')} />
      </ChipRow>
      <SerialScanner toggle={scanner} onSerial={search.box.onChangeText} />
    </>
  );
}
